import type { Reading } from './reading';

/** Why a heading cannot be trusted. */
export type CompassFault = 'uncalibrated' | 'metal' | 'tilted';

export type CompassStatus = 'waiting' | 'absent' | 'reliable' | CompassFault;

/** A fault begins past the first figure and lasts down to the second, so it does not flicker. */
const ERROR_DEGREES = { begins: 20, lasts: 17 };
const TILT_DEGREES = { begins: 60, lasts: 55 };
/** About half of the Earth's field in Türkiye and Saudi Arabia. */
const STRAY_MICROTESLA = { begins: 22, lasts: 18 };

/** `systemError` is the system's own verdict in degrees, or 0 where it gives none. */
export function compassStatus(
  { tilt, strayField, error }: Reading,
  systemError: number,
  before: CompassStatus,
): CompassStatus {
  const edge = (...faults: CompassStatus[]) => (faults.includes(before) ? 'lasts' : 'begins');

  if (tilt > TILT_DEGREES[edge('tilted')]) return 'tilted';
  if (strayField > STRAY_MICROTESLA[edge('metal')]) return 'metal';
  if (error > ERROR_DEGREES[edge('uncalibrated', 'metal')]) return 'uncalibrated';
  return systemError > ERROR_DEGREES.begins ? 'uncalibrated' : 'reliable';
}

export function isFault(status: CompassStatus): status is CompassFault {
  return status === 'uncalibrated' || status === 'metal' || status === 'tilted';
}
