import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** A mistake in a file that staff edit. Its message is for them: one line a mistake. */
export class ContentError extends Error {
  constructor(file: string, mistakes: string[]) {
    const name = path.relative(process.cwd(), file);
    super(mistakes.map((mistake) => `${name}: ${mistake}`).join('\n'));
  }
}

export function readText(file: string): string {
  if (!existsSync(file)) throw new ContentError(file, ['there is no such file']);
  const bytes = readFileSync(file);
  try {
    // The decoder drops the byte-order mark that Windows editors write.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ContentError(file, ['it is not saved as UTF-8. Choose UTF-8 in "Save as"']);
  }
}
