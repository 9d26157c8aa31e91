import type { CityRow } from '../../utils/cities/cityRows';
import { searchKey } from '../../utils/cities/searchKey';
import type { Entry } from './entry';

/** Four decimals are 11 m. */
function rounded(degrees: number): number {
  return Number(degrees.toFixed(4));
}

function keysOf({ name, nameEn, aliases, region }: Entry): string {
  const names = [...new Set([name, nameEn, ...aliases].map(searchKey))];
  const withRegion = region
    ? `,${searchKey(`${region} ${name}`)},${searchKey(`${name} ${region}`)}`
    : '';
  return `|${names.join('|')}|${withRegion}`;
}

export function toRows(entries: Entry[]): CityRow[] {
  return entries.map((entry) => {
    const { lat, lon, name, nameEn, region, country, zone } = entry;
    const english = nameEn === name ? '' : nameEn;
    const row = [
      rounded(lat),
      rounded(lon),
      keysOf(entry),
      name,
      english,
      region,
      country,
      zone,
    ] as const;
    if (!entry.followsProvince) return [...row];
    return [
      ...row,
      entries.findIndex((other) => other.name === region && other.country === country),
    ];
  });
}
