import type { Coordinates } from './coordinates';

/** With no starting point, the maps app routes from wherever the phone is. */
export function directionsLink({ lat, lon }: Coordinates, system: 'ios' | 'android'): string {
  return system === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lon}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lon}`;
}
