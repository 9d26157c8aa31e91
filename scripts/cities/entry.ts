import type { City } from '../../utils/cities/city';

/** A city on its way into the list. */
export type Entry = City & {
  /** Further spellings that search should find. */
  aliases: string[];
  /** True for a district that Diyanet gives no calendar of its own. */
  followsProvince: boolean;
};
