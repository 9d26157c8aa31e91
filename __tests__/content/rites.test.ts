import { HAJJ_TYPES, PROGRAMMES } from '../../constants/rites';
import { translator } from '../../locales/i18n';
import { canSkip } from '../../utils/guide/progress';
import { roundAdvice } from '../../utils/guide/roundAdvice';
import { havingDone, idOf, stepIn, stepsOf } from '../support/guide';

const temettu = stepsOf('temettu');
const todo = (id, steps = temettu) => stepIn(steps, id).todo.join(' ');
const idsLike = (pattern, programme) =>
  stepsOf(programme)
    .map(idOf)
    .filter((id) => pattern.test(id));

/** What the counter says in each of the seven rounds. */
function adviceThrough(programme, id, { done = [], language = 'tr' } = {}) {
  const steps = stepsOf(programme);
  const step = stepIn(steps, id);
  return [0, 1, 2, 3, 4, 5, 6].map((rounds) => {
    const progress = { ...havingDone(steps, done), [step.key]: { done: false, rounds } };
    return translator(language)(`guide.advice.${roundAdvice(progress, steps, step)}`);
  });
}

const roundsSaying = (pattern, advice) =>
  advice.flatMap((words, index) => (pattern.test(words) ? [index + 1] : []));

describe("sa'y", () => {
  test.each([
    ['tr', /Safa'dan Merve'ye/, /Merve'den Safa'ya/],
    ['en', /from Safa to Marwa/, /from Marwa to Safa/],
  ])('starts at Safa, counts each way as a lap and ends at Merve (%s)', (language, out, back) => {
    const advice = adviceThrough('umrah', 'umrah-say', { language });
    expect(roundsSaying(out, advice)).toEqual([1, 3, 5, 7]);
    expect(roundsSaying(back, advice)).toEqual([2, 4, 6]);
  });

  test('is never offered as a voluntary act', () => {
    expect(stepsOf('voluntary').map(idOf)).toEqual(['voluntary-tawaf', 'tawaf-prayer']);
  });

  test.each([
    ['umrah', 1],
    ['temettu', 2],
    ['ifrad', 1],
    ['kiran', 2],
  ])('is vacip, not farz, and %s owes %i', (programme, count) => {
    const owed = stepsOf(programme).filter((step) => step.counter === 'say' && !step.optional);
    expect(owed.map((step) => step.ruling)).toEqual(Array(count).fill('vacip'));
  });

  test.each(HAJJ_TYPES)("done early in %s takes the place of the Hajj sa'y", (type) => {
    const steps = stepsOf(type);
    expect(stepIn(steps, 'hajj-say').replacedBy).toBe(stepIn(steps, 'early-say').key);
  });
});

describe('remel', () => {
  test.each([
    ['umrah', 'umrah-tawaf'],
    ['temettu', 'umrah-tawaf'],
    ['kiran', 'kiran-tawaf'],
  ])('is for men, in the first three rounds of the Umrah tawaf of %s', (programme, id) => {
    expect(roundsSaying(/Erkekler remel yapar/, adviceThrough(programme, id))).toEqual([1, 2, 3]);
  });

  test.each([
    ['voluntary', 'voluntary-tawaf'],
    ...HAJJ_TYPES.map((type) => [type, 'farewell-tawaf']),
  ])("is not mentioned when no sa'y follows (%s, %s)", (programme, id) => {
    expect(roundsSaying(/remel/i, adviceThrough(programme, id))).toEqual([]);
  });

  test.each(['arrival-tawaf', 'visit-tawaf'])(
    "in the %s is only for men whose sa'y follows",
    (id) => {
      const advice = adviceThrough('ifrad', id);
      expect(roundsSaying(/Yalnız ardından sa'y yapacak erkekler/, advice)).toEqual([1, 2, 3]);
    },
  );

  test("leaves the ziyaret tavafı once the sa'y was done early", () => {
    const advice = adviceThrough('temettu', 'visit-tawaf', { done: ['early-say'] });
    expect(roundsSaying(/remel/i, advice)).toEqual([]);
  });
});

describe.each(PROGRAMMES)('every tawaf of %s', (programme) => {
  const steps = stepsOf(programme);
  const tawafs = steps.filter((step) => step.counter === 'tawaf');

  test('is followed by its prayer, which cannot be skipped', () => {
    const following = tawafs.map((tawaf) => steps[steps.indexOf(tawaf) + 1]);
    expect(new Set(following.map(idOf))).toEqual(new Set(['tawaf-prayer']));
    expect(following.filter(canSkip)).toEqual([]);
  });

  test('tells women that they do no remel or ıztıba', () => {
    for (const { women } of tawafs) expect(women[0]).toContain('remel ve ıztıba yapmaz');
  });
});

test('the shoulder is bare during the tawaf only', () => {
  expect(todo('preparation')).toContain('iki omzunu da örtecek');
  expect(todo('umrah-tawaf')).toContain('Tavaf bitince omuz yeniden örtülür');
});

describe('the haircut', () => {
  test.each(['umrah', 'temettu'])("of %s comes after the Umrah sa'y", (programme) => {
    expect(idsLike(/^umrah-(say|haircut)/, programme)).toEqual(['umrah-say', 'umrah-haircut']);
  });

  test.each(['ifrad', 'kiran'])('of %s waits for the first stoning', (type) => {
    expect(idsLike(/haircut|stoning-10/, type)).toEqual(['stoning-10', 'hajj-haircut']);
  });

  test.each([
    ['kiran', 'kiran-say'],
    ['ifrad', 'arrival-tawaf'],
    ['temettu', 'early-say'],
  ])('is warned against in %s at the %s', (type, id) => {
    expect(stepIn(stepsOf(type), id).warning).toContain('saçınızı kesmeyin');
  });
});

describe('the kinds of Hajj', () => {
  test.each([
    ['temettu', ['umrah', 'hajj']],
    ['ifrad', ['hajj']],
    ['kiran', ['umrah-and-hajj']],
  ])('%s enters ihram for %j', (type, intentions) => {
    const ihrams = stepsOf(type).filter((step) => step.intention && !step.counter);
    expect(ihrams.map((step) => step.intention.id)).toEqual(intentions);
  });

  test('only ifrad and kıran have a kudüm tavafı', () => {
    const types = HAJJ_TYPES.filter((type) => stepIn(stepsOf(type), 'arrival-tawaf'));
    expect(types).toEqual(['ifrad', 'kiran']);
  });

  test('only temettu and kıran owe a sacrifice', () => {
    const types = HAJJ_TYPES.filter((type) => stepIn(stepsOf(type), 'sacrifice'));
    expect(types).toEqual(['temettu', 'kiran']);
  });

  test('the farz of Hajj are ihram, Arafat and the ziyaret tavafı', () => {
    const farz = stepsOf('ifrad').filter((step) => step.ruling === 'farz');
    expect(farz.map(idOf)).toEqual(['ifrad-intention', 'arafat', 'visit-tawaf']);
  });
});

describe('the days of Hajj', () => {
  test('takdim is Öğle and İkindi at Arafat, and tehir is Akşam and Yatsı at Müzdelife', () => {
    expect(todo('arafat-prayers')).toMatch(/^Öğle ile ikindiyi öğle vaktinde.*cem-i takdim/);
    expect(todo('muzdalifah-prayers')).toMatch(/^Akşam ile yatsıyı Müzdelife'de.*cem-i tehir/);
  });

  test('Akşam is not prayed at Arafat', () => {
    expect(todo('arafat')).toContain("akşam namazını Arafat'ta kılmayın");
  });

  test('only the large pillar is stoned on the 10th', () => {
    expect(todo('stoning-10')).toContain('yalnız büyük şeytan');
    expect(todo('stoning-10')).not.toMatch(/küçük|orta/i);
  });

  test.each([11, 12])('the stoning of the %ith begins at midday', (day) => {
    expect(stepIn(temettu, `stoning-${day}`).when).toContain(`(${day} Zilhicce) öğle vaktinden`);
  });

  test.each(HAJJ_TYPES)('%s is complete without the stoning of the 13th', (type) => {
    expect(stepIn(stepsOf(type), 'stoning-13')).toMatchObject({ optional: true, number: null });
  });

  test('the nights at Mina are sünnet', () => {
    expect(stepIn(temettu, 'mina').ruling).toBe('sunnet');
    expect(todo('stoning-11')).toContain("gecelerini Mina'da geçirmek sünnettir");
  });

  test.each(['sacrifice', 'hajj-haircut'])(
    'the %s says that a broken order costs nothing',
    (id) => {
      expect(todo(id)).toContain('bu sıra sünnettir; bozulursa ceza gerekmez');
    },
  );
});

test('no step works out a penalty or claims an approval', () => {
  const words = JSON.stringify(PROGRAMMES.flatMap((each) => [stepsOf(each), stepsOf(each, 'en')]));
  expect(words).not.toMatch(/\bdem\b|ceza gerekir|ceza kurbanı|onaylan|approved/i);
});
