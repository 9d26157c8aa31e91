import type { City } from './city';
import { cityOf, cityRows, COLUMN } from './cityRows';
import { searchKey } from './searchKey';

const MOST_RESULTS = 30;

/** Whole names first, then names that start with the query, then later words, then any part. */
export function searchCities(query: string): City[] {
  const key = searchKey(query);
  if (!key) return [];

  const matches = cityRows().filter((row) => row[COLUMN.keys].includes(key));
  const ranked = [`|${key}|`, `|${key}`, ` ${key}`, key].flatMap((pattern) =>
    matches.filter((row) => row[COLUMN.keys].includes(pattern)).slice(0, MOST_RESULTS),
  );
  return [...new Set(ranked)].slice(0, MOST_RESULTS).map(cityOf);
}
