import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { byPrayer } from '../../utils/prayer/dayMinutes';
import { namedZone } from '../../utils/time/zone';
import { readCsv } from '../support/readCsv';

const entrySchema = z.object({
  file: z.string(),
  group: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  zone: z.string().transform(namedZone),
});

const rowSchema = z.object({
  date: z.iso.date('expected a date such as 2027-02-01'),
  ...byPrayer(() => z.iso.time({ precision: -1, error: 'expected a time such as 05:39' })),
});

export type PublishedTable = z.output<typeof entrySchema> & { rows: z.output<typeof rowSchema>[] };

function readList<Item>(
  path: string,
  read: (path: string) => unknown,
  item: z.ZodType<Item>,
): Item[] {
  if (!existsSync(path)) throw new Error(`${path} does not exist.`);
  try {
    return z.array(item).min(1, 'it has no rows').parse(read(path));
  } catch (error) {
    const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
    const [row, field] = issue?.path ?? [];
    const place = typeof row === 'number' ? `, row ${row + 1}, ${String(field)}` : '';
    throw new Error(`${path}${place}: ${issue?.message ?? String(error)}`, { cause: error });
  }
}

function readJson(path: string): unknown {
  return JSON.parse(new TextDecoder().decode(readFileSync(path)));
}

export function readPublishedTables(folder: string): PublishedTable[] {
  return readList(join(folder, 'index.json'), readJson, entrySchema).map((entry) => ({
    ...entry,
    rows: readList(join(folder, entry.file), readCsv, rowSchema),
  }));
}
