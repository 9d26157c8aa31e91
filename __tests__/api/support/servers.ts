import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { pino } from 'pino';
import supertest from 'supertest';
import { createApi } from '../../../api/createApi';
import { readSettings } from '../../../api/settings';
import { standInProviders } from '../../../dev/server/providers';
import { TEST_CODE } from '../../../dev/testCode';
import { codeHash } from '../../../utils/access/knownCodes';

export const GUEST_CODES = `${codeHash(TEST_CODE)}:2099-12-31`;
export const AUTHORIZATION = { Authorization: `Bearer ${TEST_CODE}` };

const servers = [];

afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

async function listen(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

/** The real API on loopback, with a client for a guest and one for a stranger. */
export async function startApi(providers = standInProviders(0), options = {}) {
  const logged = [];
  const log = pino({ base: null }, { write: (line) => logged.push(JSON.parse(line)) });
  const { guestCodes } = readSettings({ GUEST_CODES });
  const url = await listen(createApi(providers, { guestCodes, log, ...options }));
  const guest = supertest.agent(url).set(AUTHORIZATION);

  return {
    url,
    logged,
    guest,
    stranger: supertest(url),
    ask: (body = {}) => guest.post('/assistant').send({ question: 'Tavaf kaç şavt?', ...body }),
    translate: (audio = Buffer.from('recorded sound')) =>
      guest
        .post('/translate')
        .field({ srcLang: 'tr', tgtLang: 'ar' })
        .attach('audio', audio, 'take-4711.m4a'),
    speak: (lang = 'ar') => guest.post('/speak').send({ text: 'شكرا', lang }),
    rates: () => guest.get('/rates?base=SAR'),
    places: (q = 'otel') => guest.get('/places').query({ q }),
    route: () => guest.get('/route?from=21.4225,39.8262&to=21.417,39.83'),
  };
}

/** The real API with its real providers, all of which reach a server that answers as given. */
export async function startApiBefore(answer, { environment = {}, ...options } = {}) {
  const received = [];
  const url = await listen(async (request, response) => {
    const body = String(await buffer(request));
    received.push({ url: request.url, headers: request.headers, body });
    answer(response, request);
  });
  const { providers } = readSettings({
    GUEST_CODES,
    CHAT_URL: `${url}/v1/`,
    CHAT_MODEL: 'talker',
    TRANSCRIBE_URL: `${url}/v1`,
    TRANSCRIBE_MODEL: 'listener',
    SPEECH_URL: `${url}/v1`,
    SPEECH_MODEL: 'reader',
    SPEECH_VOICE_AR: 'arabic-voice',
    PLACES_URL: url,
    ROUTES_URL: url,
    RATES_URL: `${url}/`,
    ...environment,
  });
  return { ...(await startApi(providers, options)), received };
}

export function replying(body, status = 200, type = 'application/json') {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return (response) => response.writeHead(status, { 'Content-Type': type }).end(text);
}

export function eventsOf({ text }) {
  return [...text.matchAll(/^data: (.*)$/gm)].map(([, data]) =>
    data === '[DONE]' ? data : JSON.parse(data),
  );
}
