import { toDegrees, wrapDegrees } from '../geo/angles';
import type { FieldParts } from './earthField';
import { cross, dot, length, scaled, type Vector } from './vector';

export type CompassSample = {
  /** The magnetometer, in microtesla. */
  field: Vector;
  /** The accelerometer, with the sign that the system gives it. */
  acceleration: Vector;
  /** On the sensor's own clock, so only the gaps between samples mean anything. */
  atMs: number;
};

/** What the accelerometer's z reads on a phone that lies face up. */
const FACE_UP = { android: 1, ios: -1 };

export type SensorSystem = keyof typeof FACE_UP;

export type Measurement = FieldParts & { magneticHeading: number; tilt: number };

/** Levels a sample by gravity. Null if it holds no direction for "up", as in a fall. */
export function levelSample(
  { field, acceleration }: CompassSample,
  system: SensorSystem,
): Measurement | null {
  const up = scaled(acceleration, FACE_UP[system] / length(acceleration));
  const east = cross(field, up);
  const north = cross(up, east);
  const magneticHeading = wrapDegrees(toDegrees(Math.atan2(east.y, north.y)));
  if (Number.isNaN(magneticHeading)) return null;

  return {
    magneticHeading,
    tilt: toDegrees(Math.atan2(Math.hypot(up.x, up.y), up.z)),
    horizontal: length(east),
    vertical: -dot(field, up),
  };
}
