import { toDegrees, turnBetween, wrapDegrees } from '../geo/angles';
import type { EarthField, FieldParts } from './earthField';
import type { Measurement } from './sample';

/** Five of these leave under 1° of a quarter turn. */
const HEADING_LAG_MS = 100;
/** Longer, so that a footstep's jolt raises no warning. */
const QUALITY_LAG_MS = 300;

export type Reading = {
  atMs: number;
  /** Where the top of the phone points, in degrees clockwise from true north. */
  heading: number;
  tilt: number;
  /** How many degrees out the heading may be, judged by the field alone. */
  error: number;
  /** How far the field's whole strength is from the Earth's, in microtesla. */
  strayField: number;
};

function strength({ horizontal, vertical }: FieldParts): number {
  return Math.hypot(horizontal, vertical);
}

export function readingOf(measured: Measurement, earth: EarthField, atMs: number): Reading {
  const departure = strength({
    horizontal: measured.horizontal - earth.horizontal,
    vertical: measured.vertical - earth.vertical,
  });
  // No field at all comes from a sensor that is not yet calibrated, and says nothing of metal.
  const isBlank = strength(measured) === 0;
  return {
    atMs,
    heading: wrapDegrees(measured.magneticHeading + earth.declination),
    tilt: measured.tilt,
    error: toDegrees(Math.atan2(departure, earth.horizontal)),
    strayField: isBlank ? 0 : Math.abs(strength(measured) - strength(earth)),
  };
}

/** Goes by the time between samples, because phones send from 5 to 30 a second. */
export function smoothReading(before: Reading | null, latest: Reading): Reading {
  if (!before) return latest;
  const share = (lagMs: number) => 1 - Math.exp(-Math.abs(latest.atMs - before.atMs) / lagMs);
  const ease = (from: number, to: number) => from + (to - from) * share(QUALITY_LAG_MS);
  const turn = turnBetween(before.heading, latest.heading);
  return {
    atMs: latest.atMs,
    heading: wrapDegrees(before.heading + turn * share(HEADING_LAG_MS)),
    tilt: ease(before.tilt, latest.tilt),
    error: ease(before.error, latest.error),
    strayField: ease(before.strayField, latest.strayField),
  };
}
