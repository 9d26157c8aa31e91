import path from 'node:path';
import { z } from 'zod';
import { distanceKm } from '../../utils/geo/coordinates';
import {
  CITY_CENTRES,
  HOLY_CITIES,
  type HolyCity,
  type HolyPlaceEntry,
} from '../../utils/holyPlaces/holyPlace';
import { readJson } from '../support/readJson';
import { ContentError } from '../support/readText';
import { id, text, words } from './fields';

/** Takes in day trips such as Taif and Badr, and still catches swapped or misplaced figures. */
const FARTHEST_KM = 150;

const degrees = z.number('must be a number with a decimal point and no quotes, such as 21.4225');

function placesSchema(city: HolyCity): z.ZodType<HolyPlaceEntry[]> {
  const point = z
    .strictObject({ lat: degrees, lon: degrees })
    .refine(
      (position) => distanceKm(position, CITY_CENTRES[city]) <= FARTHEST_KM,
      `is over ${FARTHEST_KM} km from the city. Are "lat" and "lon" the right way round?`,
    );
  const place = z.strictObject({
    id,
    name: words,
    arabicName: text.regex(/\p{Script=Arabic}/u, 'must be in Arabic letters'),
    pin: point,
    entrance: point.optional(),
    summary: words,
    about: words,
    visit: words,
    advice: words,
  });
  return z.array(place).min(1, 'must list at least one place');
}

/** Gives the places, or throws a `ContentError` that names the file, the place and the field. */
export function checkPlaces(folder = 'content/places'): HolyPlaceEntry[] {
  const places: HolyPlaceEntry[] = [];
  for (const city of HOLY_CITIES) {
    const file = path.join(folder, `${city}.json`);
    for (const place of readJson(file, placesSchema(city))) {
      if (places.some((earlier) => earlier.id === place.id)) {
        throw new ContentError(file, [`"${place.id}" > id: is already used by another place`]);
      }
      places.push(place);
    }
  }
  return places;
}
