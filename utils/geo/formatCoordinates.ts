import type { Coordinates } from './coordinates';

/** `21.41700, 39.83000`, as a maps app's search takes them. Five decimals are about a metre. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
