import { remember } from '../../utils/cache/remember';
import { MECCA, MEDINA } from '../../utils/cities/holyCities';
import { type Coordinates, distanceKm } from '../../utils/geo/coordinates';
import { zoneAt } from './countryStateCity';
import type { Entry } from './entry';
import { isAnyWithin, NEWER_PLACES, OLDER_PLACES } from './geoNames';
import { assertNamesAreUsed, hasOwnNames, namesOf } from './names';

type Town = Coordinates & { name: string; country: string; province: string };
type Sized = Town & { population: number };

const CITY_POPULATION = 100_000;
const METROPOLIS_POPULATION = 1_000_000;
const PEOPLE_PER_SQUARE_KM = 6000;
const SAME_PLACE_KM = 3;
/** Without such towns, Tromsø would be named after a city 500 km away. */
const REMOTE_TOWN = { population: 20_000, km: 150 };
const HOLY_CITY_KM = 10;
/** GeoNames' codes for a section of a city, a locality, and abandoned and historical places. */
const NOT_TOWNS = ['PPLX', 'PPLL', 'PPLQ', 'PPLH'];
const CAPITAL = 'PPLC';

const newerPlacesOf = remember((country: string) =>
  NEWER_PLACES.filter((place) => place.country === country),
);

/** GeoNames marks only some boroughs. The rest lie on the ground that their metropolis must cover. */
function isPartOf(town: Town, city: Sized): boolean {
  if (town.country !== city.country || town.province !== city.province) return false;
  const isMetropolis = city.population >= METROPOLIS_POPULATION;
  const radiusKm = Math.sqrt(city.population / PEOPLE_PER_SQUARE_KM / Math.PI);
  return distanceKm(town, city) <= (isMetropolis ? radiusKm : SAME_PLACE_KM);
}

function isWorthListing(town: Sized, listed: Sized[]): boolean {
  if (town.population < REMOTE_TOWN.population) return false;
  return town.population >= CITY_POPULATION
    ? !listed.some((city) => isPartOf(town, city))
    : !isAnyWithin(REMOTE_TOWN.km, listed, town);
}

function worldCities(): Town[] {
  const listed: Sized[] = [];
  for (const town of OLDER_PLACES) {
    if (['TR', 'SA'].includes(town.country) || NOT_TOWNS.includes(town.featureCode)) continue;
    const isCapital = town.featureCode === CAPITAL && town.population >= CITY_POPULATION;
    if (isCapital || hasOwnNames(town) || isWorthListing(town, listed)) listed.push(town);
  }
  return listed;
}

function saudiTowns(): Town[] {
  const older = OLDER_PLACES.filter((town) => town.country === 'SA');
  const listed: Town[] = [];
  for (const town of [...older, ...newerPlacesOf('SA')]) {
    const isListed =
      isAnyWithin(HOLY_CITY_KM, [MECCA, MEDINA], town) ||
      isAnyWithin(SAME_PLACE_KM, listed, town) ||
      listed.some(({ name, province }) => name === town.name && province === town.province);
    const isMistyped = /^[a-z]/.test(town.name);
    if (!isListed && !isMistyped) listed.push(town);
  }
  return listed;
}

export async function foreignEntries(): Promise<Entry[]> {
  const towns = [...saudiTowns(), ...worldCities()];
  assertNamesAreUsed(towns);
  const hasNamesake = (town: Town) =>
    towns.some(
      (other) => other !== town && other.name === town.name && other.country === town.country,
    );

  const entries: Entry[] = [];
  for (const town of towns) {
    entries.push({
      ...namesOf(town),
      region: hasNamesake(town) ? town.province : '',
      country: town.country,
      lat: town.lat,
      lon: town.lon,
      zone: await zoneAt(town),
      followsProvince: false,
    });
  }
  return entries;
}
