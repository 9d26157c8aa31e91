import * as v from 'valibot';
import { calendarDay } from '../contract';
import { Refusal } from '../refusal';
import type { Providers } from './providers';
import { getJson } from './requests';

const quotes = v.array(
  v.object({ date: calendarDay, base: v.literal('SAR'), quote: v.string(), rate: v.number() }),
);

export function frankfurterProvider(url: string): Providers['rates'] {
  return async (signal) => {
    const reply = await getJson(`${url}/v2/rates`, { params: { base: 'SAR' }, signal });
    // What a riyal buys of something very dear, such as an ounce of gold, can round to nothing.
    const usable = v.parse(quotes, reply).filter(({ rate }) => rate > 0);
    // Each currency has a date of its own, and the lira's is the one that pilgrims go by.
    const lira = usable.find(({ quote }) => quote === 'TRY');
    if (!lira) throw new Refusal('failed', 'The provider has no rate for the lira yet.');

    const rates = Object.fromEntries(usable.map(({ quote, rate }) => [quote, rate]));
    return { rates: { ...rates, SAR: 1 }, publishedOn: lira.date };
  };
}
