import express from 'express';
import * as v from 'valibot';
import { isCalendarDay } from '../utils/time/calendarDay';
import { SPOKEN_LANGUAGES } from './contract';
import { chatProvider } from './providers/chat';
import { frankfurterProvider } from './providers/frankfurter';
import { nominatimProvider } from './providers/nominatim';
import { osrmProvider } from './providers/osrm';
import type { Providers } from './providers/providers';
import type { ModelHost } from './providers/requests';
import { speechProvider, type Voices } from './providers/speech';
import { transcribeProvider } from './providers/transcribe';

type Environment = Record<string, string | undefined>;

const text = v.optional(v.string());
const modelName = v.string('must be set along with its address');
const address = v.optional(
  v.message(
    v.pipe(v.string(), v.url(), v.regex(/^https?:\/\//i)),
    'must be an address that starts with http:// or https://',
  ),
);
const number = v.pipe(v.string(), v.transform(Number), v.finite('must be a number'));
const port = v.message(
  v.pipe(number, v.integer(), v.minValue(0), v.ltValue(2 ** 16)),
  'must be a port',
);
const count = v.pipe(number, v.minValue(1, 'must be 1 or more'));

function isProxyList(list: string): boolean {
  try {
    express().set('trust proxy', list);
    return true;
  } catch {
    return false;
  }
}

const proxies = v.pipe(
  v.string(),
  v.check(isProxyList, 'must hold IP addresses or ranges, with commas between'),
);

const CODE_FORM =
  'must hold <sha256>:<YYYY-MM-DD> entries with commas between, as `npm run guest-code` prints them';

const guestCode = v.pipe(
  v.string(),
  v.transform((entry) => {
    const [hash = '', ...date] = entry.split(':');
    return { hash: hash.trim().toLowerCase(), validUntil: date.join(':').trim() };
  }),
  v.check(({ hash, validUntil }) => /^[\da-f]{64}$/.test(hash) && isCalendarDay(validUntil)),
);

const guestCodes = v.message(
  v.pipe(
    v.string(),
    v.transform((list) => list.split(',').filter((entry) => entry.trim())),
    v.array(guestCode),
    v.nonEmpty(),
  ),
  CODE_FORM,
);

/** A blank setting counts as unset. A wrong one throws, with its name. */
function read<Value>(
  environment: Environment,
  name: string,
  shape: v.GenericSchema<unknown, Value>,
): Value {
  const typed = environment[name]?.trim();
  const setting = v.safeParse(shape, typed === '' ? undefined : typed);
  if (!setting.success) throw new Error(`${name} ${setting.issues[0].message}.`);
  return setting.output;
}

function readProviders(environment: Environment) {
  /** The settings whose absence leaves something unavailable. */
  const unset: string[] = [];

  function ifSet<Provider>(prefix: string, create: (host: ModelHost) => Provider) {
    const url = read(environment, `${prefix}_URL`, address)?.replace(/\/+$/, '');
    if (url) return create({ url, key: read(environment, `${prefix}_KEY`, text) });
    unset.push(`${prefix}_URL`);
    return undefined;
  }

  function model(prefix: string): string {
    return read(environment, `${prefix}_MODEL`, modelName);
  }

  function voices(): Voices {
    const found: Voices = {};
    for (const lang of SPOKEN_LANGUAGES) {
      const suffix = lang.toUpperCase();
      const voice = read(environment, `SPEECH_VOICE_${suffix}`, text);
      const ownModel = read(environment, `SPEECH_MODEL_${suffix}`, text);
      if (voice) found[lang] = { voice, model: ownModel ?? model('SPEECH') };
      else unset.push(`SPEECH_VOICE_${suffix}`);
    }
    return found;
  }

  const providers: Partial<Providers> = {
    chat: ifSet('CHAT', (host) => chatProvider(host, model('CHAT'))),
    transcribe: ifSet('TRANSCRIBE', (host) => transcribeProvider(host, model('TRANSCRIBE'))),
    speech: ifSet('SPEECH', (host) => speechProvider(host, voices())),
    places: ifSet('PLACES', ({ url }) => nominatimProvider(url)),
    routes: ifSet('ROUTES', ({ url }) => osrmProvider(url)),
    rates: ifSet('RATES', ({ url }) => frankfurterProvider(url)),
  };
  return { providers, unset };
}

export function readSettings(environment: Environment) {
  return {
    port: read(environment, 'PORT', v.optional(port, '8080')),
    guestCodes: read(environment, 'GUEST_CODES', guestCodes),
    requestsPerMinute: read(environment, 'REQUESTS_PER_MINUTE', v.optional(count)),
    trustedProxies: read(environment, 'TRUSTED_PROXIES', v.optional(proxies)),
    ...readProviders(environment),
  };
}
