import fc from 'fast-check';
import { PRAYERS } from '../../../constants/prayers';
import { DAY_MS } from '../../../constants/time';
import { SPOTS } from '../../../dev/spots';
import { alertedPrayers, OFFSETS_MIN } from '../../../utils/alerts/choices';
import { quietEnd } from '../../../utils/alerts/quiet';
import { choice, ofPrayers, plan, withId } from '../../support/alertPlan';

const everyPrayer = (value) => Object.fromEntries(PRAYERS.map((prayer) => [prayer, value]));

test('by default each of the five prayers has seven alerts and Güneş has none', () => {
  const alerts = plan();
  const counts = PRAYERS.map((name) => alerts.filter(({ prayer }) => prayer === name).length);
  expect(counts).toEqual([7, 0, 7, 7, 7, 7]);
});

test.each([
  [0, '13:23'],
  [15, '13:08'],
  [30, '12:53'],
  [45, '12:38'],
])('with an offset of %i minutes, the alert for a 13:23 Öğle is due at %s', (offsetMin, clock) => {
  const [first] = plan({ choices: { dhuhr: choice({ offsetMin }) } });
  expect(first.at).toBe(Date.parse(`2027-02-02T${clock}+03:00`));
});

test('an early alert that is past is left out, although its prayer is still ahead', () => {
  const choices = { dhuhr: choice({ offsetMin: 15 }) };
  expect(plan({ now: '2027-02-02T13:14+03:00', choices })[0].id).toBe('2027-02-02-asr');
});

test("yesterday's Yatsı is planned when it falls after midnight", () => {
  const cologneOnSaudiTime = { ...SPOTS.cologne, zone: 'Asia/Riyadh' };
  const [first] = plan({ spot: cologneOnSaudiTime, now: '2027-06-22T00:01+03:00' });
  expect(first.id).toBe('2027-06-21-isha');
});

test('an alert for the day after summer time begins has its instant and its summer clock time', () => {
  const alerts = plan({ spot: SPOTS.cologne, now: '2027-03-26T09:00+01:00' });
  expect(withId(alerts, '2027-03-29-dhuhr')).toMatchObject({
    at: Date.parse('2027-03-29T13:42+02:00'),
    body: 'Köln · Öğle 13:42',
  });
});

test('with every alert off there is not even a notice', () => {
  expect(plan({ choices: everyPrayer(choice({ enabled: false })) })).toEqual([]);
});

test('a notice to open the app comes in the morning of the day before the last alert', () => {
  expect(withId(plan(), 'ending')).toMatchObject({
    at: Date.parse('2027-02-08T10:00+03:00'),
    title: "Uyarılar için Refik'i açın",
  });
});

test('the queue ends with a silent notice that alerts have stopped', () => {
  expect(plan().at(-1)).toMatchObject({ title: 'Vakit uyarıları durdu', sound: { id: 'silent' } });
});

test('Sessiz takes the sound from the alerts in its hours and from no others', () => {
  const quietUntil = quietEnd(Date.parse('2027-02-02T10:00+03:00'), 8);
  const sounds = plan({ quietUntil }).map(({ prayer, sound }) => `${prayer} ${sound.id}`);
  expect(sounds.slice(0, 3)).toEqual(['dhuhr silent', 'asr silent', 'maghrib adhan_mecca']);
});

test('any plan covers a week in order, with no id twice, nothing past and at most 64 entries', () => {
  const anyChoice = fc.record({
    enabled: fc.boolean(),
    offsetMin: fc.constantFrom(...OFFSETS_MIN),
  });
  const anyInput = fc.record({
    spot: fc.constantFrom(...Object.values(SPOTS)),
    now: fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2032-01-01') }),
    choices: fc
      .record(everyPrayer(anyChoice.map(choice)))
      .filter((choices) => alertedPrayers(choices).length > 0),
  });

  const property = fc.property(anyInput, (input) => {
    const alerts = plan(input);
    const instants = alerts.map(({ at }) => at);
    expect(instants).toEqual([...instants].sort((a, b) => a - b));
    expect(instants[0]).toBeGreaterThan(input.now);
    expect(ofPrayers(alerts).at(-1).at).toBeGreaterThan(input.now + 5.9 * DAY_MS);
    expect(ofPrayers(alerts)).toHaveLength(7 * alertedPrayers(input.choices).length);
    expect(new Set(alerts.map(({ id }) => id)).size).toBe(alerts.length);
    expect(alerts.length).toBeLessThanOrEqual(64);
  });
  fc.assert(property, { seed: 64, numRuns: 150 });
});
