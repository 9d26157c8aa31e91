import fc from 'fast-check';
import { PRAYERS } from '../../../constants/prayers';
import { DAY_MS, MINUTE_MS } from '../../../constants/time';
import { SPOTS } from '../../../dev/spots';
import { prayerInterval } from '../../../utils/prayer/events';
import { METHODS } from '../../../utils/prayer/settings';
import { addDays, dayAt, utcMidnight } from '../../../utils/time/calendarDay';
import { namedZone } from '../../../utils/time/zone';
import { timetableAt } from '../../support/clockTimes';

const degrees = (most) =>
  fc.integer({ min: -most * 100, max: most * 100 }).map((value) => value / 100);
const anySpot = fc.record({
  lat: degrees(90),
  lon: degrees(180),
  zone: fc.constantFrom(
    'Europe/Berlin',
    'Asia/Riyadh',
    'America/Los_Angeles',
    'Pacific/Kiritimati',
  ),
});
const anyDay = fc.nat(365 * 30).map((count) => addDays('2020-01-01', count));
const anySettings = fc.record({
  method: fc.constantFrom(...METHODS),
  asrSchool: fc.constantFrom('standard', 'hanafi'),
});

function expectSixTimesInOrder(spot, day, settings) {
  const times = timetableAt(spot, settings).timesOn(day);
  const instants = PRAYERS.map((prayer) => times[prayer]);

  expect(instants.map((instant) => instant % MINUTE_MS)).toEqual([0, 0, 0, 0, 0, 0]);
  expect(instants).toEqual([...new Set(instants)].sort((a, b) => a - b));
  expect(times.isha - times.imsak).toBeLessThan(DAY_MS);
}

test('any place, day and method gives six whole minutes in order', () => {
  fc.assert(fc.property(anySpot, anyDay, anySettings, expectSixTimesInOrder), {
    seed: 1448,
    numRuns: 600,
  });
});

test('any moment lies between two times, whichever zone the phone is in', () => {
  const liesBetween = (spot, day, settings, sinceMidnight) => {
    const now = utcMidnight(day) + sinceMidnight;
    const { previous, next } = prayerInterval(
      timetableAt(spot, settings),
      now,
      namedZone(spot.zone),
    );
    expect(previous.at).toBeLessThanOrEqual(now);
    expect(next.at).toBeGreaterThan(now);
  };
  fc.assert(fc.property(anySpot, anyDay, anySettings, fc.nat(DAY_MS), liesBetween), {
    seed: 1448,
    numRuns: 200,
  });
});

test.each([
  ['Tromsø under the midnight sun', SPOTS.tromso, '2027-06-21'],
  ['Tromsø in the polar night', SPOTS.tromso, '2027-12-21'],
  [
    'Goslar as the dawn returns',
    { lat: 51.90425, lon: 10.42766, zone: 'Europe/Berlin' },
    '2027-07-18',
  ],
  [
    'Ushuaia at midsummer',
    { lat: -54.8, lon: -68.3, zone: 'America/Argentina/Ushuaia' },
    '2027-12-21',
  ],
])('%s has six times in order under every method', (_name, spot, day) => {
  for (const method of METHODS) expectSixTimesInOrder(spot, day, { method });
});

test.each([
  ['Samoa', { lat: -13.83, lon: -171.77, zone: 'Pacific/Apia' }],
  ['Fiji', { lat: -16.8, lon: 179.99, zone: 'Pacific/Fiji' }],
  ['Hawaii', { lat: 21.3, lon: -157.86, zone: 'Pacific/Honolulu' }],
])('beside the date line, %s gets the times of the day asked for', (_name, spot) => {
  for (const day of ['2027-02-10', '2027-11-03']) {
    expect(dayAt(timetableAt(spot).timesOn(day).dhuhr, namedZone(spot.zone))).toBe(day);
  }
});
