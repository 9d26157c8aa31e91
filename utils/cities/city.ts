import countries from '../../assets/cities/countries.json';
import type { Language } from '../../constants/languages';

export type City = {
  name: string;
  nameEn: string;
  /** The province of a Turkish district, or the state that tells two namesakes apart. Often empty. */
  region: string;
  /** ISO 3166 code. */
  country: string;
  lat: number;
  lon: number;
  zone: string;
};

const COUNTRY_NAMES: Record<Language, Partial<Record<string, string>>> = countries;

export function cityName(city: City, language: Language): string {
  return language === 'tr' ? city.name : city.nameEn;
}

/** `İstanbul, Türkiye` for Kadıköy, and `Almanya` for Köln. */
export function cityArea(city: City, language: Language): string {
  const country = COUNTRY_NAMES[language][city.country] ?? city.country;
  return city.region ? `${city.region}, ${country}` : country;
}
