import type { Coordinates } from '../geo/coordinates';
import type { City } from './city';

/**
 * The list that `npm run cities` writes, likeliest choices first. It is read before Home shows, so
 * each place stays a line of text until it is wanted:
 * `lat;lon;name;English name if different;region;country;zone;line of the province it follows`.
 */
export function cityLines(): string[] {
  return require('../../assets/cities/cities.json') as string[];
}

/**
 * For each line, its names as `searchKey` spells them, between bars: `|koln|cologne|`. A place
 * with a region also has the two together: `|meram|,konya meram,meram konya`.
 */
export function cityKeys(): string[] {
  return require('../../assets/cities/searchKeys.json') as string[];
}

export function latitudeOf(line: string): number {
  return parseFloat(line);
}

export function positionOf(line: string): Coordinates {
  return { lat: latitudeOf(line), lon: parseFloat(line.slice(line.indexOf(';') + 1)) };
}

function lineAt(index: number): string {
  const line = cityLines()[index];
  if (!line) throw new RangeError(`The city list has no line ${index}.`);
  return line;
}

export function cityAt(index: number): City {
  const line = lineAt(index);
  const [, , name = '', nameEn = '', region = '', country = '', zone = ''] = line.split(';');
  return { name, nameEn: nameEn || name, region, country, ...positionOf(line), zone };
}

/** The place itself, or its province if it is a district with no calendar of its own. */
export function calendarCityAt(index: number): City {
  const provinceLine = lineAt(index).split(';').at(-1);
  return cityAt(provinceLine ? Number(provinceLine) : index);
}
