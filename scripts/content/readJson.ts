import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

/** A mistake in a file that staff edit. Its message is for them: one line a mistake. */
export class ContentError extends Error {
  constructor(file: string, mistakes: string[]) {
    const name = path.relative(process.cwd(), file);
    super(mistakes.map((mistake) => `${name}: ${mistake}`).join('\n'));
  }
}

function readText(file: string): string {
  if (!existsSync(file)) throw new ContentError(file, ['there is no such file']);
  const bytes = readFileSync(file);
  try {
    // The decoder drops the byte-order mark that Windows editors write.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ContentError(file, ['it is not saved as UTF-8. Choose UTF-8 in "Save as"']);
  }
}

/** Node gives a position for most slips, but not for the likeliest: a comma that ends a list. */
function syntaxMistake(text: string, { message }: SyntaxError): string {
  const position = Number(/at position (\d+)/.exec(message)?.[1] ?? text.search(/,\s*\]/));
  const where = position < 0 ? '' : ` on line ${text.slice(0, position).split('\n').length}`;
  const cause = message.replace(/\s+/g, ' ').replace(/ (in JSON|is not valid JSON).*/, '');
  return `it is not valid JSON${where}: ${cause}`;
}

function parseJson(file: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ContentError(file, [syntaxMistake(text, error as SyntaxError)]);
  }
}

function field(value: unknown, key: PropertyKey): unknown {
  return (value as Record<PropertyKey, unknown> | null | undefined)?.[key];
}

/** Staff know an entry of a list by its id. One with none goes by its number, counted from 1. */
function entryName(entry: unknown, index: number): string {
  const id = field(entry, 'id') ?? field(entry, 'placeId');
  return typeof id === 'string' ? `"${id}"` : `entry ${index + 1}`;
}

function trail(value: unknown, [key, ...rest]: PropertyKey[]): string[] {
  if (key === undefined) return [];
  const child = field(value, key);
  return [typeof key === 'number' ? entryName(child, key) : String(key), ...trail(child, rest)];
}

/** Throws a `ContentError` that names the file, the entry and the field of every mistake. */
export function readJson<Schema extends z.core.$ZodType>(
  file: string,
  schema: Schema,
): z.output<Schema> {
  const json = parseJson(file, readText(file));
  const result = z.safeParse(schema, json, {
    error: (issue) => (issue.input === undefined ? 'is missing' : undefined),
  });
  if (result.success) return result.data;

  const mistakes = result.error.issues.map((issue) =>
    [trail(json, issue.path).join(' > '), issue.message].filter(Boolean).join(': '),
  );
  throw new ContentError(file, mistakes);
}
