import type { RequestHandler } from 'express';
import * as v from 'valibot';
import { MINUTE_MS } from '../../constants/time';
import type { Instant } from '../../utils/time/zone';
import { type RatesReply, ratesReply, ratesRequest } from '../contract';
import { readInput, Refusal } from '../refusal';
import { callProvider, providerFor, type RouteDeps } from './callProvider';

const KEPT_MS = 15 * MINUTE_MS;

/** Everyone waits on the same call, so one pilgrim's leaving does not abort it. */
function cacheRates(deps: RouteDeps): () => Promise<RatesReply> {
  let cached: { reply: Promise<RatesReply>; until: Instant } | undefined;

  async function fetchRates(): Promise<RatesReply> {
    const published = await callProvider(deps, providerFor(deps, 'rates'));
    const fetchedAt = new Date(deps.now()).toISOString();
    return v.parse(ratesReply, { ...published, base: 'SAR', fetchedAt });
  }

  return () => {
    if (!cached || deps.now() >= cached.until) {
      cached = { reply: fetchRates(), until: deps.now() + KEPT_MS };
      cached.reply.catch(() => (cached = undefined));
    }
    return cached.reply;
  };
}

export function ratesRoute(deps: RouteDeps): RequestHandler {
  const riyalRates = cacheRates(deps);
  return async (request, response) => {
    const { base } = readInput(ratesRequest, request.query);
    const reply = await riyalRates();
    const basePerRiyal = reply.rates[base];
    if (!basePerRiyal) throw new Refusal('badInput', 'base: There is no rate for this currency');

    const rates = Object.fromEntries(
      Object.entries(reply.rates).map(([code, rate]) => [code, rate / basePerRiyal]),
    );
    response.json({ ...reply, base, rates });
  };
}
