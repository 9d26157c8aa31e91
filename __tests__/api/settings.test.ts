import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { readSettings } from '../../api/settings';

const HASH = 'ab'.repeat(32);
const GUEST_CODES = `${HASH}:2027-06-30`;

test('the example file needs only a guest code, and leaves every provider unset', () => {
  const example = parseEnv(readFileSync('api/.env.example', 'utf8'));
  expect(readSettings({ ...example, GUEST_CODES })).toMatchObject({
    port: 8080,
    requestsPerMinute: 600,
    unset: ['CHAT_URL', 'TRANSCRIBE_URL', 'SPEECH_URL', 'PLACES_URL', 'ROUTES_URL', 'RATES_URL'],
  });
});

test('guest codes may have spaces, capitals and a comma at the end', () => {
  const typed = ` ${HASH.toUpperCase()} : 2027-06-30 , ${HASH}:2028-01-31,`;
  expect(readSettings({ GUEST_CODES: typed }).guestCodes).toEqual([
    { hash: HASH, validUntil: '2027-06-30' },
    { hash: HASH, validUntil: '2028-01-31' },
  ]);
});

test('a language with no voice is named', () => {
  const speech = { SPEECH_URL: 'http://localhost:8000/v1', SPEECH_MODEL: 'reader' };
  const { unset } = readSettings({ GUEST_CODES, ...speech, SPEECH_VOICE_AR: 'one' });
  expect(unset).toContain('SPEECH_VOICE_TR');
  expect(unset).not.toContain('SPEECH_VOICE_AR');
});

test.each([
  [{ GUEST_CODES: '' }, 'GUEST_CODES must hold'],
  [{ GUEST_CODES: HASH }, 'GUEST_CODES must hold'],
  [{ GUEST_CODES: `${HASH}:30.06.2027` }, 'GUEST_CODES must hold'],
  [{ GUEST_CODES: `${HASH}:2027-02-30` }, 'GUEST_CODES must hold'],
  [{ GUEST_CODES: '9999888877776666:2027-06-30' }, 'GUEST_CODES must hold'],
  [{ PORT: 'eighty' }, 'PORT must be a number'],
  [{ PORT: '70000' }, 'PORT must be a port'],
  [{ REQUESTS_PER_MINUTE: '0' }, 'REQUESTS_PER_MINUTE must be 1 or more'],
  [{ TRUSTED_PROXIES: 'nginx' }, 'TRUSTED_PROXIES must hold'],
  [{ RATES_URL: 'localhost:8000' }, 'RATES_URL must be an address'],
  [{ CHAT_URL: 'http://localhost:8000/v1' }, 'CHAT_MODEL must be set'],
])('%j stops the start with "%s"', (environment, message) => {
  expect(() => readSettings({ GUEST_CODES, ...environment })).toThrow(message);
});
