import { CURRENCIES } from '../../constants/currencies';
import type { Language } from '../../constants/languages';
import { fold } from '../text/fold';

export function currencyName(code: string, language: Language): string {
  return CURRENCIES[code]?.[language] ?? code;
}

/** Currencies with a name are found by it in either language, and any other by its code. */
export function searchCurrencies(query: string, codes: string[]): string[] {
  const named = Object.keys(CURRENCIES).filter((code) => codes.includes(code));
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return named;

  const unnamed = codes.filter((code) => !(code in CURRENCIES));
  return [...named, ...unnamed].filter((code) => {
    const label = fold(['', code, ...Object.values(CURRENCIES[code] ?? {})].join(' '));
    return words.every((word) => label.includes(` ${word}`));
  });
}
