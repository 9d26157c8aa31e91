import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { PATIENCE_MS } from '../api/contract';
import { chatProvider } from '../api/providers/chat';
import { nominatimProvider } from '../api/providers/nominatim';
import { osrmProvider } from '../api/providers/osrm';
import { transcribeProvider } from '../api/providers/transcribe';
import { toRefusal } from '../api/refusal';
import { KAABA } from '../constants/holySites';
import { runCommand } from './support/runCommand';

const USAGE = 'Usage: npm run providers:check -- <folder> [<a file that should give no result>…]';

/** An .http file is a whole response, as `curl -i` saves one. Any other file is a body alone. */
function replay(recording: string, response: ServerResponse): void {
  const [head = '', status = 200] = /^HTTP\S+ (\d+)[^]*?\r?\n\r?\n/.exec(recording) ?? [];
  const type = /^content-type: (.*)/im.exec(head)?.[1] ?? 'application/json';
  response.writeHead(Number(status), { 'Content-Type': type }).end(recording.slice(head.length));
}

/** The start of a file's name says which provider it is for. */
function callProviderOf(file: string, recording: string, url: string): Promise<unknown> {
  const signal = AbortSignal.timeout(PATIENCE_MS);
  const chat = chatProvider({ url }, 'recorded');
  switch (file.split('-')[0]) {
    case 'chat':
      return /^data: /m.test(recording)
        ? text(chat.answer({ question: 'Tavaf nedir?', turns: [] }, signal))
        : chat.translate({ text: 'Merhaba', srcLang: 'tr', tgtLang: 'ar' }, signal);
    case 'stt':
      return transcribeProvider({ url }, 'recorded')(
        { audio: new Uint8Array(1), lang: 'tr' },
        signal,
      );
    case 'search':
      return nominatimProvider(url)({ q: 'otel', lang: 'tr' }, signal);
    case 'routing':
      return osrmProvider(url)({ from: KAABA, to: KAABA }, signal);
    default:
      throw new Error(`${file} must start with chat-, stt-, search- or routing-.`);
  }
}

async function providersCheck([folder, ...refusals]: string[]): Promise<void> {
  const files = folder ? readdirSync(folder) : [];
  if (!folder || files.length === 0) throw new Error(USAGE);

  let recording = '';
  const server = createServer((_request, response) => replay(recording, response));
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  for (const file of files) {
    recording = new TextDecoder().decode(readFileSync(path.join(folder, file)));
    const { refused, outcome } = await callProviderOf(file, recording, url).then(
      (result) => ({ refused: result === null, outcome: JSON.stringify(result) }),
      (error: unknown) => ({ refused: true, outcome: toRefusal(error).message }),
    );
    const right = refused === refusals.includes(file);
    console.log(`${right ? 'ok   ' : 'WRONG'} ${file}: ${outcome.slice(0, 80)}`);
    if (!right) process.exitCode = 1;
  }
  server.close();
}

runCommand(() => providersCheck(process.argv.slice(2)));
