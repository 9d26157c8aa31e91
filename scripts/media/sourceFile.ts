import { createWriteStream, existsSync } from 'node:fs';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import axios from 'axios';
import { MINUTE_MS } from '../../constants/time';
import manifest from '../../package.json';

async function download(address: string, file: string): Promise<void> {
  const { data } = await axios.get<Readable>(address, {
    responseType: 'stream',
    timeout: MINUTE_MS,
    // Wikimedia refuses a client that does not name itself.
    headers: { 'User-Agent': `${manifest.name}-media/${manifest.version}` },
  });
  await pipeline(data, createWriteStream(file));
}

/** The file to convert. A path counts from the list's folder, and an address is downloaded. */
export async function sourceFile(
  source: string,
  listFolder: string,
  scratch: string,
): Promise<string> {
  if (/^https?:\/\//i.test(source)) {
    const file = path.join(scratch, 'download');
    await download(source, file);
    return file;
  }
  const file = path.resolve(listFolder, source.replaceAll('\\', '/'));
  if (!existsSync(file)) throw new Error(`there is no file at ${file}`);
  return file;
}
