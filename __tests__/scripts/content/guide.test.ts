import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { checkGuide } from '../../../scripts/content/guide';
import { bundledGuide } from '../../../utils/guide/content';
import { savedOnWindows, scratchFolder } from '../../support/scratch';

function checkAfterRewriting(name, rewrite) {
  const folder = scratchFolder();
  cpSync('content/guide', folder, { recursive: true });
  const file = path.join(folder, name);
  writeFileSync(file, rewrite(readFileSync(file, 'utf8')));
  return checkGuide(folder);
}

test('the build checks exactly what the app loads', () => {
  expect(checkGuide()).toEqual(bundledGuide());
});

test.each([
  [
    'steps/umrah.json',
    '"umrah-tawaf" > ruling: Invalid option',
    ([step]) => (step.ruling = 'fard'),
  ],
  [
    'steps/umrah.json',
    '"tawaf-prayer" > title > en: is missing',
    ([, , step]) => delete step.title.en,
  ],
  [
    'steps/umrah.json',
    '"tawaf-prayer" > when: needs "tr" and "en"',
    ([, , step]) => delete step.when,
  ],
  [
    'steps/mina.json',
    '"stoning-10" > todo > entry 2 > tr: must not',
    ([step]) => (step.todo[1].tr = ' '),
  ],
  [
    'steps/mina.json',
    '"stoning-10" > women > entry 1: "same" is not a name',
    ([step]) => (step.women = ['same']),
  ],
  [
    'steps/mina.json',
    '"stoning-10" > intention: "hac" is not the id',
    ([step]) => (step.intention = 'hac'),
  ],
  [
    'steps/mina.json',
    '"stoning-10" > replaces: "say" is not the id',
    ([step]) => (step.replaces = 'say'),
  ],
  [
    'steps/mina.json',
    '"stoning-10": Unrecognized key: "warnig"',
    ([step]) => (step.warnig = 'no-haircut'),
  ],
  [
    'steps/mina.json',
    '"arrival" > id: is already used in journey.json',
    ([step]) => (step.id = 'arrival'),
  ],
  [
    'supplications/journey.json',
    '"journey" > arabic: may hold only',
    ([entry]) => (entry.arabic = '????'),
  ],
  ['prohibitions.json', '"everyone" > items: must not be empty', ([group]) => (group.items = [])],
  ['programmes.json', 'kiran: is missing', (all) => delete all.kiran],
  [
    'programmes.json',
    'umrah > stages > entry 1 > steps > entry 1: "tavaf" is not',
    ({ umrah }) => (umrah.stages[0].steps = ['tavaf']),
  ],
  [
    'programmes.json',
    'umrah > stages > entry 2 > optional: "umrah-tawaf" is farz',
    ({ umrah }) => (umrah.stages[1].optional = ['umrah-tawaf']),
  ],
])('a mistake is named as %s: %s', (file, message, spoil) => {
  function rewrite(text) {
    const json = JSON.parse(text);
    spoil(json);
    return JSON.stringify(json);
  }
  expect(() => checkAfterRewriting(file, rewrite)).toThrow(`${file}: ${message}`);
});

test('a file saved on Windows reads the same', () => {
  expect(checkAfterRewriting('shared.json', savedOnWindows)).toEqual(bundledGuide());
});
