import { type Coordinates, distanceKm } from '../geo/coordinates';
import { isNearMecca } from '../geo/nearMecca';
import type { City } from './city';
import { cityOf, type CityRow, cityRows, COLUMN } from './cityRows';
import { MECCA, MEDINA } from './holyCities';

const AROUND_MEDINA_KM = 30;
const AROUND_A_PLACE_KM = 25;
const KM_PER_DEGREE_OF_LATITUDE = 111;

function nearestRow(position: Coordinates): { row: CityRow; km: number } {
  let nearest: CityRow | undefined;
  let leastKm = Infinity;
  cityRows().forEach((row) => {
    const lat = row[COLUMN.lat];
    // Latitude alone rules out nearly every row, without trigonometry.
    if (Math.abs(lat - position.lat) * KM_PER_DEGREE_OF_LATITUDE > leastKm) return;
    const km = distanceKm(position, { lat, lon: row[COLUMN.lon] });
    if (km < leastKm) {
      nearest = row;
      leastKm = km;
    }
  });
  if (!nearest) throw new RangeError(`${position.lat}, ${position.lon} is not a position.`);
  return { row: nearest, km: leastKm };
}

/** The city whose calendar is nearest, and whether the position is close enough to follow it. */
export function locate(position: Coordinates): { city: City; isInside: boolean } {
  if (isNearMecca(position)) return { city: MECCA, isInside: true };
  if (distanceKm(position, MEDINA) <= AROUND_MEDINA_KM) return { city: MEDINA, isInside: true };

  const { row, km } = nearestRow(position);
  const provinceRow = row[COLUMN.provinceRow];
  const province = provinceRow === undefined ? undefined : cityRows()[provinceRow];
  return { city: cityOf(province ?? row), isInside: km <= AROUND_A_PLACE_KM };
}

/** The city that names a position: Ümraniye is İstanbul, and Arafat is Mekke. */
export function nearestCity(position: Coordinates): City {
  return locate(position).city;
}
