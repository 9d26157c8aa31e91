import { locate } from '../cities/nearestCity';
import type { Coordinates } from '../geo/coordinates';
import type { Method } from './settings';

export type ReferencePoint = Coordinates & { country: string };

/** Where Umm al-Qura computes each city's times. They are no landmarks: Medina's is 8 km out. */
const UMM_AL_QURA_POINTS: Partial<Record<string, Coordinates>> = {
  Mecca: { lat: 21.426666, lon: 39.831666 },
  Medina: { lat: 24.54, lon: 39.63 },
  Jeddah: { lat: 21.5, lon: 39.17 },
  Taif: { lat: 21.25, lon: 40.4 },
};

/** A calendar is published for one point in each city. Out in the country the position stands. */
export function referencePoint(position: Coordinates, method: Method): ReferencePoint {
  const { city, isInside } = locate(position);
  const published =
    method === 'ummAlQura' && city.country === 'SA' ? UMM_AL_QURA_POINTS[city.nameEn] : undefined;
  const { lat, lon } = isInside ? (published ?? city) : position;
  return { lat, lon, country: city.country };
}
