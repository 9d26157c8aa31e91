import { levelSample } from '../../../utils/compass/sample';

function sample([x, y, z], [ax, ay, az]) {
  return { field: { x, y, z }, acceleration: { x: ax, y: ay, z: az }, atMs: 0 };
}

test.each([
  ['top', 0, [0, 25, -40]],
  ['left', 90, [-25, 0, -40]],
  ['foot', 180, [0, -25, -40]],
  ['right', 270, [25, 0, -40]],
])('a flat phone with north at its %s points at %d°', (_, heading, field) => {
  expect(levelSample(sample(field, [0, 0, 1]), 'android')).toEqual({
    magneticHeading: heading,
    tilt: 0,
    horizontal: 25,
    vertical: 40,
  });
});

test("an iPhone's opposite sign of gravity does not mirror the heading", () => {
  expect(levelSample(sample([-25, 0, -40], [0, 0, -1]), 'ios').magneticHeading).toBe(90);
});

test('a phone that lies face down is tilted by 180°', () => {
  expect(levelSample(sample([0, 25, 40], [0, 0, -1]), 'android').tilt).toBe(180);
});

test('a falling phone gives no measurement', () => {
  expect(levelSample(sample([0, 25, -40], [0, 0, 0]), 'android')).toBeNull();
});
