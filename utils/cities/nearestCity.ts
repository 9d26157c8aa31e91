import { type Coordinates, distanceKm } from '../geo/coordinates';
import { isNearMecca } from '../geo/nearMecca';
import type { City } from './city';
import { calendarCityAt, cityLines, latitudeOf, positionOf } from './cityList';
import { MECCA, MEDINA } from './holyCities';

const AROUND_MEDINA_KM = 30;
const AROUND_A_PLACE_KM = 25;
const KM_PER_DEGREE_OF_LATITUDE = 111;

function nearestLine(position: Coordinates): { index: number; km: number } {
  let nearest = { index: -1, km: Infinity };
  cityLines().forEach((line, index) => {
    // Latitude alone rules out nearly every line, without trigonometry.
    if (Math.abs(latitudeOf(line) - position.lat) * KM_PER_DEGREE_OF_LATITUDE > nearest.km) return;
    const km = distanceKm(position, positionOf(line));
    if (km < nearest.km) nearest = { index, km };
  });
  return nearest;
}

/** The city whose calendar is nearest, and whether the position is close enough to follow it. */
export function locate(position: Coordinates): { city: City; isInside: boolean } {
  if (isNearMecca(position)) return { city: MECCA, isInside: true };
  if (distanceKm(position, MEDINA) <= AROUND_MEDINA_KM) return { city: MEDINA, isInside: true };

  const { index, km } = nearestLine(position);
  return { city: calendarCityAt(index), isInside: km <= AROUND_A_PLACE_KM };
}

/** The city that names a position: Ümraniye is İstanbul, and Arafat is Mekke. */
export function nearestCity(position: Coordinates): City {
  return locate(position).city;
}
