import { join } from 'node:path';
import { z } from 'zod';
import { PRAYERS } from '../../constants/prayers';
import { byPrayer } from '../../utils/prayer/dayMinutes';
import { namedZone } from '../../utils/time/zone';
import { readCsv } from '../support/readCsv';
import { readJson } from '../support/readJson';
import { ContentError } from '../support/readText';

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

function readRows(file: string): PublishedTable['rows'] {
  const rows = readCsv(file, ['date', ...PRAYERS]);
  if (rows.length === 0) throw new ContentError(file, ['it has no rows']);

  return rows.map((row, index) => {
    const { data, error } = rowSchema.safeParse(row);
    if (data) return data;
    const mistakes = error.issues.map(
      ({ path, message }) => `row ${index + 1} > ${path.join()}: ${message}`,
    );
    throw new ContentError(file, mistakes);
  });
}

export function readPublishedTables(folder: string): PublishedTable[] {
  const index = readJson(
    join(folder, 'index.json'),
    z.array(entrySchema).min(1, 'it lists no table'),
  );
  return index.map((entry) => ({ ...entry, rows: readRows(join(folder, entry.file)) }));
}
