import { compassStatus } from '../../../utils/compass/status';

const CLEAN = { atMs: 0, heading: 0, tilt: 0, error: 0, strayField: 0 };

test.each([
  [{ error: 20, tilt: 60 }, 'reliable'],
  [{ error: 20.1 }, 'uncalibrated'],
  [{ error: 50, strayField: 30 }, 'metal'],
  [{ tilt: 60.1 }, 'tilted'],
])('a reading of %j is %s', (change, status) => {
  expect(compassStatus({ ...CLEAN, ...change }, 0, 'reliable')).toBe(status);
});

test.each([
  [5, 20, 'reliable'],
  [5, 35, 'uncalibrated'],
  [30, 20, 'uncalibrated'],
])("our estimate of %d° and the system's of %d° make it %s", (error, systemError, status) => {
  expect(compassStatus({ ...CLEAN, error }, systemError, 'uncalibrated')).toBe(status);
});

test.each([
  ['uncalibrated', { error: 19 }],
  ['metal', { error: 40, strayField: 20 }],
  ['tilted', { tilt: 58 }],
])('the fault "%s" lasts just inside its limit', (fault, change) => {
  expect(compassStatus({ ...CLEAN, ...change }, 0, fault)).toBe(fault);
});
