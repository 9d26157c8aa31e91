import { walkLeft } from '../../../utils/hotel/walkLeft';

const start = { lat: 0, lon: 0 };
const corner = { lat: 0.009, lon: 0 };
const end = { lat: 0.009, lon: 0.009 };
const route = { points: [start, corner, corner, end], distanceM: 2000, durationS: 1440 };

test.each([
  ['the start', start, 2, 24],
  ['the middle of the first street', { lat: 0.0045, lon: 0 }, 1.5, 18],
  ['the corner', corner, 1, 12],
  ['the end', end, 0, 1],
])('the walk that is left from %s', (_place, position, km, minutes) => {
  expect(walkLeft(route, position)).toEqual({
    km: expect.closeTo(km),
    minutes,
    strayM: expect.closeTo(0),
  });
});

test('straying is measured to the street, not to its corners', () => {
  expect(walkLeft(route, { lat: 0.0045, lon: -0.0009 }).strayM).toBeCloseTo(100, 0);
});

test('a route that starts where it ends has figures too', () => {
  const standing = { points: [start, start], distanceM: 0, durationS: 0 };
  expect(walkLeft(standing, start)).toEqual({ km: 0, minutes: 1, strayM: 0 });
});
