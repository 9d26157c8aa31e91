import { distanceKm, type Fix } from '../geo/coordinates';
import type { Place } from './place';

const PLAINLY_ELSEWHERE_KM = 50;

type PlaceDoubt = 'elsewhere' | 'zoneChanged' | 'locationOff' | 'chosenCity';

type PhoneKnows = { fix: Fix | null; zoneName: string; locationAllowed: boolean };

/**
 * The strongest reason to think that the place is not where the pilgrim stands. With no fix, the
 * zone's name is the only sign of a flight: Türkiye and Saudi Arabia keep the same clock.
 */
export function placeDoubt(
  place: Place,
  { fix, zoneName, locationAllowed }: PhoneKnows,
): PlaceDoubt | null {
  if (fix && distanceKm(fix, place.position) > PLAINLY_ELSEWHERE_KM) return 'elsewhere';
  if (!fix && zoneName !== place.phoneZone) return 'zoneChanged';
  if (!locationAllowed) return 'locationOff';
  return place.source === 'manual' ? 'chosenCity' : null;
}
