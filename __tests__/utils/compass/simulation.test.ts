import fc from 'fast-check';
import { sensorVectors } from '../../../dev/standIns/sensorVectors';
import { earthField } from '../../../utils/compass/earthField';
import { readingOf, smoothReading } from '../../../utils/compass/reading';
import { levelSample } from '../../../utils/compass/sample';
import { turnBetween } from '../../../utils/geo/angles';

const DATE = Date.parse('2027-01-15');
const ISTANBUL = earthField({ lat: 41.01, lon: 28.98 }, DATE);
const CAPE_TOWN = earthField({ lat: -33.926, lon: 18.423 }, DATE);
const GRIPS = [
  [0, 0],
  [20, 0],
  [45, 0],
  [-45, 0],
  [0, 45],
  [0, -45],
  [32, 32],
  [-32, 32],
];

function everyPose(system) {
  return Array.from({ length: 360 }, (_, heading) =>
    GRIPS.map(([tilt, roll]) => ({ system, heading, tilt, roll })),
  ).flat();
}

/** How far from the truth the smoothed heading is after these samples. */
function errorAfter(samples, { system, heading }, earth = ISTANBUL, gapMs = 33) {
  const reading = samples
    .map((sample, index) => readingOf(levelSample(sample, system), earth, index * gapMs))
    .reduce(smoothReading);
  return Math.abs(turnBetween(heading, reading.heading));
}

/** Seeded normal noise, by the Box–Muller transform. */
function noiseSource(deviation, count) {
  const steps = 1_000_000;
  const draws = fc.sample(fc.noBias(fc.integer({ min: 1, max: steps })), {
    seed: 1448,
    numRuns: 2 * count,
  });
  const uniform = () => draws.pop() / steps;
  return () => deviation * Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
}

describe.each(['android', 'ios'])('with the sensors of %s', (system) => {
  test.each([
    ['İstanbul', ISTANBUL],
    ['Cape Town', CAPE_TOWN],
  ])('every heading in %s is within 1°, tilted up to 45° any way', (_, earth) => {
    const errors = everyPose(system).map((pose) =>
      errorAfter([sensorVectors(pose, earth)], pose, earth),
    );
    expect(Math.max(...errors)).toBeLessThan(1);
  });

  test('with 0.5 µT of noise, 95% of smoothed readings are within 3°', () => {
    const poses = everyPose(system);
    const samplesEach = 6;
    const noise = noiseSource(0.5, poses.length * samplesEach * 3);
    const errors = poses.map((pose) => {
      const { field, acceleration } = sensorVectors(pose, ISTANBUL);
      const samples = Array.from({ length: samplesEach }, () => ({
        acceleration,
        field: { x: field.x + noise(), y: field.y + noise(), z: field.z + noise() },
      }));
      return errorAfter(samples, pose);
    });
    expect(errors.sort((a, b) => a - b)[Math.ceil(errors.length * 0.95)]).toBeLessThan(3);
  });

  test.each([33, 200])('a 90° turn settles in half a second, at a sample in %d ms', (gapMs) => {
    const before = { system, heading: 320, tilt: 20 };
    const after = { ...before, heading: 50 };
    const poses = [before, ...Array(Math.floor(500 / gapMs)).fill(after)];
    const samples = poses.map((pose) => sensorVectors(pose, ISTANBUL));
    expect(errorAfter(samples, after, ISTANBUL, gapMs)).toBeLessThan(2);
  });
});
