import { searchKey } from '../../utils/cities/searchKey';
import type { Entry } from './entry';

/** Four decimals are 11 m. */
function rounded(degrees: number): number {
  return Number(degrees.toFixed(4));
}

export function keysOf({ name, nameEn, aliases, region }: Entry): string {
  const names = [...new Set([name, nameEn, ...aliases].map(searchKey))];
  const withRegion = region
    ? `,${searchKey(`${region} ${name}`)},${searchKey(`${name} ${region}`)}`
    : '';
  return `|${names.join('|')}|${withRegion}`;
}

export function lineOf(entry: Entry, entries: Entry[]): string {
  const { lat, lon, name, nameEn, region, country, zone } = entry;
  const english = nameEn === name ? '' : nameEn;
  const provinceLine = entry.followsProvince
    ? entries.findIndex((other) => other.name === region && other.country === country)
    : '';
  return [rounded(lat), rounded(lon), name, english, region, country, zone, provinceLine].join(';');
}
