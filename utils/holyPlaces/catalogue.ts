import { once } from '../cache/remember';
import { HOLY_CITIES, type HolyCity, type HolyPlace, type HolyPlaceEntry } from './holyPlace';

// Loaded on first use, to keep it out of the app's start. The build has checked the files' shape.
const allPlaces = once((): HolyPlace[] => {
  const entries = {
    mecca: require('../../content/places/mecca.json') as HolyPlaceEntry[],
    medina: require('../../content/places/medina.json') as HolyPlaceEntry[],
  };
  return HOLY_CITIES.flatMap((city) => entries[city].map((entry) => ({ ...entry, city })));
});

export function holyPlacesIn(city: HolyCity): HolyPlace[] {
  return allPlaces().filter((place) => place.city === city);
}

export function findHolyPlace(id: string): HolyPlace | undefined {
  return allPlaces().find((place) => place.id === id);
}
