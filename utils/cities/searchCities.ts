import type { City } from './city';
import { cityAt, cityKeys } from './cityList';
import { searchKey } from './searchKey';

const MOST_RESULTS = 30;

/** Whole names first, then names that start with the query, then later words, then any part. */
export function searchCities(query: string): City[] {
  const key = searchKey(query);
  if (!key) return [];

  const found = new Set<number>();
  for (const pattern of [`|${key}|`, `|${key}`, ` ${key}`, key]) {
    cityKeys().forEach((keys, index) => {
      if (found.size < MOST_RESULTS && keys.includes(pattern)) found.add(index);
    });
  }
  return [...found].map(cityAt);
}
