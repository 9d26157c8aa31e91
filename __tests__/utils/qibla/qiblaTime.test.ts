import { MINUTE_MS } from '../../../constants/time';
import { SPOTS } from '../../../dev/spots';
import { qiblaTime } from '../../../utils/qibla/qiblaTime';

const CITIES = {
  İstanbul: SPOTS.istanbul,
  Ankara: { lat: 39.94, lon: 32.843 },
  Van: { lat: 38.498, lon: 43.377 },
};
const NEW_YORK = { lat: 40.714, lon: -74.006 };

test.each([
  ['İstanbul', '2026-09-30', '11:32'],
  ['İstanbul', '2026-10-24', '11:12'],
  ['Ankara', '2026-10-01', '11:43'],
  ['Ankara', '2026-10-25', '11:27'],
  ['Van', '2026-09-27', '12:27'],
  ['Van', '2026-10-21', '12:26'],
])("%s on %s is within a minute of Diyanet's %s", (city, day, published) => {
  const gap = qiblaTime(CITIES[city], day) - Date.parse(`${day}T${published}+03:00`);
  expect(Math.abs(gap)).toBeLessThanOrEqual(MINUTE_MS);
});

test('there is none when the sun passes that way before it has risen', () => {
  expect(qiblaTime(NEW_YORK, '2027-01-15')).toBeNull();
});

test('there is none when the sun only ever stands opposite the qibla', () => {
  const addisAbaba = { lat: 9.03, lon: 38.74 };
  expect(qiblaTime(addisAbaba, '2027-01-15')).toBeNull();
});

test.each([
  ['Cologne', SPOTS.cologne],
  ['Cape Town', { lat: -33.926, lon: 18.423 }],
  ['Karachi', { lat: 24.86, lon: 67.01 }],
])('in %s it is the moment when the sun stands over the Kaaba, on that day', (_, position) => {
  const gap = qiblaTime(position, '2027-05-28') - Date.parse('2027-05-28T12:18+03:00');
  expect(Math.abs(gap)).toBeLessThanOrEqual(MINUTE_MS);
});
