import type { City } from '../cities/city';
import { nearestCity } from '../cities/nearestCity';
import { type Coordinates, distanceKm, type Fix } from '../geo/coordinates';

const MOVE_KM = 10;
const CITY_ACCURACY_M = 20_000;

/** Where the app takes the pilgrim to be. */
export type Place = {
  source: 'gps' | 'manual';
  position: Coordinates;
  accuracyM: number;
  city: City;
  /** The phone's time zone when this place was last chosen or confirmed. */
  phoneZone: string;
};

export function placeOfCity(city: City, phoneZone: string): Place {
  const position = { lat: city.lat, lon: city.lon };
  return { source: 'manual', position, accuracyM: CITY_ACCURACY_M, city, phoneZone };
}

export function placeOfFix({ accuracyM, ...position }: Fix, phoneZone: string): Place {
  return { source: 'gps', position, accuracyM, city: nearestCity(position), phoneZone };
}

/** The same object if the fix changes nothing. A city that the pilgrim chose is theirs to change. */
export function placeAfterFix(place: Place | null, fix: Fix, phoneZone: string): Place {
  if (place?.source === 'manual') return place;
  const stayed = place?.phoneZone === phoneZone && distanceKm(place.position, fix) <= MOVE_KM;
  return stayed ? place : placeOfFix(fix, phoneZone);
}
