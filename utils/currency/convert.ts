import type { Language } from '../../constants/languages';
import { formatNumber } from '../text/formatNumber';

export type CurrencyPair = { from: string; to: string };

/** What one unit of `from` buys. */
export type Quote = CurrencyPair & { rate: number };

export const DEFAULT_PAIR: CurrencyPair = { from: 'SAR', to: 'TRY' };

/** A currency can drop out of the rates. The default pair never does, so it then takes over. */
export function quoteFor(pair: CurrencyPair, rates: Record<string, number>): Quote {
  const { from, to } = pair.from in rates && pair.to in rates ? pair : DEFAULT_PAIR;
  return { from, to, rate: Number(rates[to]) / Number(rates[from]) };
}

/** Choosing the currency that is on the other side swaps the two. */
export function withCurrency(
  { from, to }: CurrencyPair,
  side: keyof CurrencyPair,
  code: string,
): CurrencyPair {
  const changed = { from, to, [side]: code };
  return changed.from === changed.to ? { from: to, to: from } : changed;
}

export function convert(amount: number, rate: number): number {
  // In binary, 1.005 is a hair under its true value, and would round down.
  const hundredths = Number((amount * rate * 100).toPrecision(15));
  return Math.round(hundredths) / 100;
}

/** With at least two decimals and four significant digits. */
export function formatRate(rate: number, language: Language): string {
  return formatNumber(rate, language, Math.max(2, 3 - Math.floor(Math.log10(rate))));
}
