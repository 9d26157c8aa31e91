import fc from 'fast-check';
import { SPOTS } from '../../../dev/spots';
import { countdownWeek } from '../../../utils/countdown/countdownWeek';
import { placeOfFix } from '../../../utils/place/place';
import { prayerInterval } from '../../../utils/prayer/events';
import { DEFAULT_PRAYER_SETTINGS } from '../../../utils/prayer/settings';
import { timetableFor } from '../../../utils/prayer/timetable';
import { namedZone } from '../../../utils/time/zone';

function weekAt({ lat, lon, zone: zoneName }, when, language = 'tr') {
  const zone = namedZone(zoneName);
  const place = placeOfFix({ lat, lon, accuracyM: 10 }, zoneName);
  const timetable = timetableFor(place.position, DEFAULT_PRAYER_SETTINGS, zone);
  const interval = prayerInterval(timetable, new Date(when).getTime(), zone);
  return countdownWeek({ place, zone, timetable, interval }, language);
}

function holdsEverywhere(check) {
  const spot = fc.constantFrom(...Object.values(SPOTS));
  const instant = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2030-01-01') });
  const property = fc.property(spot, instant, (at, now) => check(weekAt(at, now).entries, now));
  fc.assert(property, { seed: 1448, numRuns: 200 });
}

test('the first entry is the wait for the next time', () => {
  expect(weekAt(SPOTS.medina, '2027-02-10T19:00+03:00').entries[0]).toEqual({
    from: Date.parse('2027-02-10T18:13+03:00'),
    at: Date.parse('2027-02-10T20:13+03:00'),
    prayer: 'Yatsı',
    clock: '20:13',
  });
});

test('at the very instant of a time, the wait is for the following one', () => {
  expect(weekAt(SPOTS.medina, '2027-02-10T20:13+03:00').entries[0].prayer).toBe('İmsak');
});

test('the words are in the chosen language', () => {
  const { title, city, entries } = weekAt(SPOTS.medina, '2027-02-10T19:00+03:00', 'en');

  expect([title, city, entries[0].prayer]).toEqual(['Live countdown', 'Medina', 'Isha']);
});

test('clock times follow a change to summer time within the week', () => {
  const { entries } = weekAt(SPOTS.cologne, '2027-03-25T10:00+01:00');
  const noonHours = entries
    .filter(({ prayer }) => prayer === 'Öğle')
    .map(({ clock }) => clock.slice(0, 2));

  expect(noonHours).toEqual(['12', '12', '12', '13', '13', '13', '13']);
});

test('a week always has 42 waits', () => {
  holdsEverywhere((entries) => expect(entries).toHaveLength(42));
});

test('the first wait is always under way', () => {
  holdsEverywhere(([{ from, at }], now) => from <= now && now < at);
});

test('no wait ends before it starts, which would crash the iOS extension', () => {
  holdsEverywhere((entries) => entries.every(({ from, at }) => from < at));
});
