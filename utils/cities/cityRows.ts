import type { City } from './city';

/** A line of the list that `npm run cities` writes. The likeliest choices come first. */
export type CityRow = [
  lat: number,
  lon: number,
  /**
   * Its names as `searchKey` spells them, between bars: `|koln|cologne|`. A place with a region
   * also has the two together: `|meram|,konya meram,meram konya`.
   */
  keys: string,
  name: string,
  /** Empty when it is the same as the name. */
  nameEn: string,
  region: string,
  country: string,
  zone: string,
  /** For a district with no calendar of its own, the index of its province's row. */
  provinceRow?: number,
];

export const COLUMN = { lat: 0, lon: 1, keys: 2, provinceRow: 8 } as const;

export function cityRows(): CityRow[] {
  return require('../../assets/cities/cities.json') as CityRow[];
}

export function cityOf([lat, lon, , name, nameEn, region, country, zone]: CityRow): City {
  return { name, nameEn: nameEn || name, region, country, lat, lon, zone };
}
