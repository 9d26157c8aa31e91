import { wrapDegrees } from './angles';

/** `152°`. North is `0°`, never `360°`. */
export function formatBearing(degrees: number): string {
  return `${wrapDegrees(Math.round(degrees))}°`;
}
