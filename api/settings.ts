import * as z from 'zod/mini';
import { SPOKEN_LANGUAGES } from './contract';
import { chatProvider } from './providers/chat';
import { frankfurterProvider } from './providers/frankfurter';
import type { ModelHost } from './providers/modelClient';
import { nominatimProvider } from './providers/nominatim';
import { osrmProvider } from './providers/osrm';
import type { Providers } from './providers/providers';
import { speechProvider, type Voices } from './providers/speech';
import { transcribeProvider } from './providers/transcribe';

type Environment = Record<string, string | undefined>;

const text = z.optional(z.string());
const modelName = z.string('must be set along with its address');
const address = z.optional(
  z.url({ protocol: /^https?$/, error: 'must be an address that starts with http:// or https://' }),
);
const port = z.coerce
  .number('must be a number')
  .check(
    z.refine((value) => Number.isInteger(value) && value >= 0 && value < 2 ** 16, 'must be a port'),
  );
const count = z.coerce.number('must be a number').check(z.gte(1, 'must be 1 or more'));

const CODE_FORM =
  'must hold <sha256>:<YYYY-MM-DD> entries with commas between, as `npm run guest-code` prints them';

const guestCodes = z.pipe(
  z.pipe(
    z.string(CODE_FORM),
    z.transform((list) =>
      list
        .toLowerCase()
        .split(',')
        .filter((entry) => entry.trim())
        .map((entry) => {
          const [hash = '', ...date] = entry.split(':');
          return { hash: hash.trim(), validUntil: date.join(':').trim() };
        }),
    ),
  ),
  z
    .array(
      z.object({ hash: z.hash('sha256', { error: CODE_FORM }), validUntil: z.iso.date(CODE_FORM) }),
    )
    .check(z.minLength(1, CODE_FORM)),
);

/** A blank setting counts as unset. A wrong one throws, with its name. */
function read<Value>(environment: Environment, name: string, shape: z.ZodMiniType<Value>): Value {
  const typed = environment[name]?.trim();
  const setting = shape.safeParse(typed === '' ? undefined : typed);
  if (!setting.success)
    throw new Error(`${name} ${setting.error.issues[0]?.message ?? 'is wrong'}.`);
  return setting.data;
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
    port: read(environment, 'PORT', z._default(port, 8080)),
    guestCodes: read(environment, 'GUEST_CODES', guestCodes),
    requestsPerMinute: read(environment, 'REQUESTS_PER_MINUTE', z.optional(count)),
    trustedProxies: read(environment, 'TRUSTED_PROXIES', text),
    ...readProviders(environment),
  };
}
