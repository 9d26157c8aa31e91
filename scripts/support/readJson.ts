import { z } from 'zod';
import { jsonMistake } from './jsonMistake';
import { ContentError, readText } from './readText';

function parseJson(file: string): unknown {
  const text = readText(file);
  const mistake = text.trim() === '' ? 'it is empty' : jsonMistake(text);
  if (mistake) throw new ContentError(file, [mistake]);
  return JSON.parse(text);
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
  const json = parseJson(file);
  const result = z.safeParse(schema, json, {
    error: (issue) => (issue.input === undefined ? 'is missing' : undefined),
  });
  if (result.success) return result.data;

  const mistakes = result.error.issues.map((issue) =>
    [trail(json, issue.path).join(' > '), issue.message].filter(Boolean).join(': '),
  );
  throw new ContentError(file, mistakes);
}
