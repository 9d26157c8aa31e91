import { KAABA, PROPHETS_MOSQUE } from '../../constants/holySites';
import type { Words } from '../../constants/languages';
import type { Coordinates } from '../geo/coordinates';

export const HOLY_CITIES = ['mecca', 'medina'] as const;

export type HolyCity = (typeof HOLY_CITIES)[number];

export const CITY_CENTRES: Record<HolyCity, Coordinates> = {
  mecca: KAABA,
  medina: PROPHETS_MOSQUE,
};

/** A place as staff write it in content/places. */
export type HolyPlaceEntry = {
  id: string;
  name: Words;
  arabicName: string;
  pin: Coordinates;
  /** Where directions lead, if no road reaches the pin. */
  entrance?: Coordinates;
  summary: Words;
  about: Words;
  visit: Words;
  advice: Words;
};

export type HolyPlace = HolyPlaceEntry & { city: HolyCity };
