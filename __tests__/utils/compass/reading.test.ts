import { readingOf, smoothReading } from '../../../utils/compass/reading';
import { turnBetween } from '../../../utils/geo/angles';

const EARTH = { declination: 6, horizontal: 25, vertical: 40 };

function read(change, atMs = 0, earth = EARTH) {
  return readingOf({ ...earth, magneticHeading: 0, tilt: 0, ...change }, earth, atMs);
}

test('magnetic 358° with a declination of +6° is 4°', () => {
  expect(read({ magneticHeading: 358 }).heading).toBe(4);
});

test('samples of 359° and 1° smooth to 0°, not 180°', () => {
  const { heading } = Array.from({ length: 20 }, (_, index) =>
    read({ magneticHeading: index % 2 ? 1 : 359 }, index * 33, { ...EARTH, declination: 0 }),
  ).reduce(smoothReading);
  expect(turnBetween(0, heading)).toBeCloseTo(0, 0);
});

test("the Earth's own field has no error", () => {
  expect(read({})).toMatchObject({ error: 0, strayField: 0 });
});

test("a departure as strong as the model's horizontal field is an error of 45°", () => {
  expect(read({ horizontal: 25 + 15, vertical: 40 - 20 }).error).toBeCloseTo(45);
});

test('a sensor that reports no field is in error, but not near metal', () => {
  const reading = read({ horizontal: 0, vertical: 0 });
  expect(reading.error).toBeGreaterThan(20);
  expect(reading.strayField).toBe(0);
});

test('one jolted sample does not make the reading unreliable', () => {
  expect(smoothReading(read({}), read({ vertical: 100 }, 33)).error).toBeLessThan(20);
});
