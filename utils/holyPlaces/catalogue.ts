import { HOLY_CITIES, type HolyCity, type HolyPlace, type HolyPlaceEntry } from './holyPlace';

let places: HolyPlace[] | undefined;

// Loaded on first use, to keep it out of the app's start. The build has checked the files' shape.
function load(): HolyPlace[] {
  const entries = {
    mecca: require('../../content/places/mecca.json') as HolyPlaceEntry[],
    medina: require('../../content/places/medina.json') as HolyPlaceEntry[],
  };
  return HOLY_CITIES.flatMap((city) => entries[city].map((entry) => ({ ...entry, city })));
}

function allPlaces(): HolyPlace[] {
  places ??= load();
  return places;
}

export function holyPlacesIn(city: HolyCity): HolyPlace[] {
  return allPlaces().filter((place) => place.city === city);
}

export function findHolyPlace(id: string): HolyPlace | undefined {
  return allPlaces().find((place) => place.id === id);
}
