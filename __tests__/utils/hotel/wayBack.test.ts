import { SPOTS } from '../../../dev/spots';
import { isFar, sideOf, windOf } from '../../../utils/hotel/wayBack';

test('a hotel in Mecca is far from Medina but not from Arafat', () => {
  expect([SPOTS.medina, SPOTS.arafat].map((from) => isFar(from, SPOTS.mecca))).toEqual([
    true,
    false,
  ]);
});

test.each([
  [10, 350, 'ahead'],
  [40, 350, 'right'],
  [300, 10, 'left'],
  [170, 350, 'behind'],
])('a hotel at %i°, for someone facing %i°, is %s', (bearing, heading, side) => {
  expect(sideOf(bearing, heading)).toBe(side);
});

test('a bearing is named by the nearest of eight winds, on both sides of north', () => {
  expect([0, 22, 23, 180, 337, 359].map(windOf)).toEqual([
    'north',
    'north',
    'northEast',
    'south',
    'northWest',
    'north',
  ]);
});
