import { type Coordinates, distanceKm, type Fix } from '../geo/coordinates';
import { CITY_CENTRES, type HolyCity, type HolyPlace } from './holyPlace';

const AROUND_MEDINA_KM = 100;
const ROUGHEST_USEFUL_FIX_M = 500;
const INSIDE_THE_MOSQUE_KM = 0.2;

/** The city whose places are shown first. */
export function cityToOpen(position: Coordinates): HolyCity {
  return distanceKm(position, CITY_CENTRES.medina) <= AROUND_MEDINA_KM ? 'medina' : 'mecca';
}

/**
 * The straight line from the pilgrim. A chosen city or a rough fix would give a false figure, so
 * then it is from the city's great mosque, and a place inside that mosque has none.
 */
export function distanceToPlace(
  { pin, city }: HolyPlace,
  fix: Fix | null,
): { from: 'you' | HolyCity; km: number } | null {
  if (fix && fix.accuracyM <= ROUGHEST_USEFUL_FIX_M)
    return { from: 'you', km: distanceKm(fix, pin) };
  const km = distanceKm(CITY_CENTRES[city], pin);
  return km > INSIDE_THE_MOSQUE_KM ? { from: city, km } : null;
}
