import { toDegrees, toRadians, wrapDegrees } from './angles';

export type Coordinates = { lat: number; lon: number };

/** A position that the phone measured, and how many metres out it may be. */
export type Fix = Coordinates & { accuracyM: number };

const EARTH_RADIUS_KM = 6371;

export function distanceKm(from: Coordinates, to: Coordinates): number {
  const northward = Math.sin(toRadians(to.lat - from.lat) / 2);
  const eastward = Math.sin(toRadians(to.lon - from.lon) / 2);
  const narrowing = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  const haversine = northward ** 2 + narrowing * eastward ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The great circle's direction at its start, in degrees clockwise from true north. */
export function initialBearing(from: Coordinates, to: Coordinates): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonGap = toRadians(to.lon - from.lon);
  const east = Math.sin(lonGap) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonGap);
  return wrapDegrees(toDegrees(Math.atan2(east, north)));
}
