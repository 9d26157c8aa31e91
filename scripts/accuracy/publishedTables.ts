import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { PRAYERS } from '../../constants/prayers';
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

function readJson(path: string): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(readFileSync(path)));
  } catch (error) {
    throw new Error(`${path} is not JSON. ${String(error)}`, { cause: error });
  }
}

function readTimes(path: string): unknown {
  return readCsv(path, ['date', ...PRAYERS]);
}

function readList<Item>(
  path: string,
  read: (path: string) => unknown,
  item: z.ZodType<Item>,
): Item[] {
  if (!existsSync(path)) throw new Error(`${path} does not exist.`);
  const list = z.array(item).min(1, 'it has no rows').safeParse(read(path));
  if (list.success) return list.data;

  const [firstProblem] = list.error.issues.map(({ path: [row, field], message }) =>
    typeof row === 'number'
      ? `${path}, row ${row + 1}, ${String(field)}: ${message}`
      : `${path}: ${message}`,
  );
  throw new Error(firstProblem);
}

export function readPublishedTables(folder: string): PublishedTable[] {
  return readList(join(folder, 'index.json'), readJson, entrySchema).map((entry) => ({
    ...entry,
    rows: readList(join(folder, entry.file), readTimes, rowSchema),
  }));
}
