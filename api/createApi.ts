import express, { type Express } from 'express';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';
import type { Logger } from 'pino';
import * as v from 'valibot';
import { MINUTE_MS } from '../constants/time';
import type { Instant } from '../utils/time/zone';
import { accessReply, PATIENCE_MS } from './contract';
import type { GuestCode } from './guestCodes';
import { answerRefusals } from './middleware/answerRefusals';
import { logRequests } from './middleware/logRequests';
import { readAudioForm, readJsonBody } from './middleware/readBody';
import { requireGuestCode } from './middleware/requireGuestCode';
import type { Providers } from './providers/providers';
import { Refusal } from './refusal';
import { assistantRoute } from './routes/assistant';
import { placesRoute, walkRoute } from './routes/map';
import { ratesRoute } from './routes/rates';
import { speakRoute } from './routes/speak';
import { translateRoute } from './routes/translate';

type ApiOptions = {
  guestCodes: GuestCode[];
  log: Logger;
  /** For each address. The default leaves room for a whole hotel behind one. */
  requestsPerMinute?: number;
  /** Whose X-Forwarded-For is believed. Unless it is, all guests share the proxy's one limit. */
  trustedProxies?: string;
  patienceMs?: number;
  now?: () => Instant;
};

export function createApi(providers: Partial<Providers>, options: ApiOptions): Express {
  const {
    guestCodes,
    log,
    requestsPerMinute = 600,
    trustedProxies = 'loopback, linklocal, uniquelocal',
    patienceMs = PATIENCE_MS,
    now = Date.now,
  } = options;
  const deps = { providers, patienceMs, now };
  const api = express().set('trust proxy', trustedProxies).set('etag', false);

  api.use(logRequests(log), helmet(), (_request, response, next) => {
    response.set('Cache-Control', 'no-store, no-transform');
    next();
  });
  api.get('/health', (_request, response) => response.json({ ok: true }));

  api.use(
    rateLimit({
      windowMs: MINUTE_MS,
      limit: requestsPerMinute,
      standardHeaders: true,
      legacyHeaders: false,
      // Its warnings quote the client's address, which must stay out of the logs.
      validate: false,
      handler: (_request, _response, next) => next(new Refusal('busy', 'Too many requests.')),
    }),
    requireGuestCode(guestCodes, now),
  );
  api.get('/access', (_request, response) => response.json(v.parse(accessReply, response.locals)));
  api.post('/assistant', readJsonBody, assistantRoute(deps));
  api.post('/translate', readAudioForm, translateRoute(deps));
  api.post('/speak', readJsonBody, speakRoute(deps));
  api.get('/rates', ratesRoute(deps));
  api.get('/places', placesRoute(deps));
  api.get('/route', walkRoute(deps));

  api.use(() => {
    throw new Refusal('notFound', 'There is no such route.');
  });
  return api.use(answerRefusals);
}
