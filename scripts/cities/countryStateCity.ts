import { getAllCitiesOfCountry } from '@countrystatecity/countries';
import { MINUTE_MS } from '../../constants/time';
import { remember } from '../../utils/cache/remember';
import type { Coordinates } from '../../utils/geo/coordinates';
import { meanNoon } from '../../utils/prayer/sun';
import { namedZone } from '../../utils/time/zone';
import { nearestFirst } from './geoNames';

const VOTERS = 5;
const A_WINTER_DAY = Date.UTC(2027, 0, 15);
const EARLIEST_NOON_MINUTES = 10.5 * 60;
/** The package has no places in these territories. */
const MISSING_ZONES: Partial<Record<string, string>> = {
  CW: 'America/Curacao',
  EH: 'Africa/El_Aaiun',
  MO: 'Asia/Macau',
  MP: 'Pacific/Saipan',
};

export const placesOfCountry = remember(async (country: string) =>
  (await getAllCitiesOfCountry(country)).map((city) => ({
    name: city.name,
    stateCode: city.state_code,
    zone: city.timezone,
    lat: Number(city.latitude),
    lon: Number(city.longitude),
  })),
);

/** Where the package knows no zone it gives the capital's, which puts Siberia on Moscow time. */
function couldBeKeptAt(lon: number, zone: string): boolean {
  const noonOnTheClock = meanNoon(lon) + namedZone(zone).offsetAt(A_WINTER_DAY) / MINUTE_MS;
  return noonOnTheClock >= EARLIEST_NOON_MINUTES;
}

/** The nearest places vote, because single entries carry a wrong zone or wrong coordinates. */
export async function zoneAt(
  place: Coordinates & { name: string; country: string },
): Promise<string> {
  const votes = nearestFirst(await placesOfCountry(place.country), place)
    .flatMap(({ zone }) => zone ?? [])
    .filter((zone) => couldBeKeptAt(place.lon, zone))
    .slice(0, VOTERS);
  const support = (zone: string) => votes.filter((vote) => vote === zone).length;
  const [winner] = [...votes].sort((a, b) => support(b) - support(a));
  const zone = winner ?? MISSING_ZONES[place.country];
  if (!zone) throw new Error(`No source has a time zone for ${place.name}, ${place.country}.`);
  return zone;
}
