import { SPOTS } from '../../../dev/spots';
import { findHolyPlace } from '../../../utils/holyPlaces/catalogue';
import { cityToOpen, distanceToPlace } from '../../../utils/holyPlaces/whereabouts';

const QUBA = findHolyPlace('quba');

test.each([
  ['medina', 'medina'],
  ['arafat', 'mecca'],
  ['istanbul', 'mecca'],
])('at %s the list opens on %s', (spot, city) => {
  expect(cityToOpen(SPOTS[spot])).toBe(city);
});

test('with a good fix the distance is from the pilgrim', () => {
  expect(distanceToPlace(QUBA, { ...SPOTS.medina, accuracyM: 15 })).toEqual({
    from: 'you',
    km: expect.closeTo(3.3, 1),
  });
});

test.each([
  ['no fix', null],
  ['an approximate fix', { ...SPOTS.medina, accuracyM: 3000 }],
])("with %s it is from the city's great mosque", (_, fix) => {
  expect(distanceToPlace(QUBA, fix)).toEqual({ from: 'medina', km: expect.closeTo(3.2, 1) });
});

test('a place inside that mosque then has no distance', () => {
  expect(distanceToPlace(findHolyPlace('rawda'), null)).toBeNull();
});
