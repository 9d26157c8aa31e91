import { magneticField, MODEL_EPOCH, MODEL_VALID_UNTIL } from 'magvar';
import type { Coordinates } from '../geo/coordinates';
import type { Instant } from '../time/zone';

/** A magnetic field's level and downward parts, in microtesla. */
export type FieldParts = { horizontal: number; vertical: number };

/** Declination is how many degrees east of true north a compass points. */
export type EarthField = FieldParts & { declination: number };

const FIRST_DAY = Date.UTC(MODEL_EPOCH, 0, 1);
const LAST_DAY = Date.UTC(MODEL_VALID_UNTIL - 1, 11, 31);

/** The World Magnetic Model's field. A date outside the model's years takes the nearest in them. */
export function earthField({ lat, lon }: Coordinates, instant: Instant): EarthField {
  const when = new Date(Math.min(Math.max(instant, FIRST_DAY), LAST_DAY));
  const { declination, h, z } = magneticField(lat, lon, 0, when);
  return { declination, horizontal: h / 1000, vertical: z / 1000 };
}
