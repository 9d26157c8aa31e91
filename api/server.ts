import { isUtf8 } from 'node:buffer';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { parseEnv } from 'node:util';
import { pino } from 'pino';
import { createApi } from './createApi';
import { readSettings } from './settings';

const SETTINGS_FILE = '.env';

/** Longer than a proxy keeps an idle connection, so that it never reuses one that has just closed. */
const KEEP_ALIVE_MS = 125_000;

async function start(): Promise<void> {
  const file = existsSync(SETTINGS_FILE) ? readFileSync(SETTINGS_FILE) : undefined;
  if (file && !isUtf8(file)) throw new Error('api/.env is not saved as UTF-8.');
  // Node 20 misreads the name that follows a line of spaces.
  const text = new TextDecoder().decode(file).replace(/^[ \t]+/gm, '');
  const environment = { ...parseEnv(text), ...process.env };
  const { port, providers, unset, ...options } = readSettings(environment);

  const log = pino({ base: null, timestamp: pino.stdTimeFunctions.isoTime });
  for (const name of unset) log.warn(`${name} is not set, so what needs it answers 503.`);

  const server = createApi(providers, { ...options, log }).listen(port);
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  await once(server, 'listening');
  // Answers that are on their way are finished first.
  process.once('SIGTERM', () => server.close());
  log.info(`Listening on port ${(server.address() as AddressInfo).port}.`);
}

start().catch((error: unknown) => {
  console.error(`The API cannot start: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
});
