import { readFileSync } from 'node:fs';

/** Rows by column name, for tables whose cells hold no commas or quotes. */
export function readCsv(path: string): Record<string, string | undefined>[] {
  const lines = readFileSync(path, 'utf8').trim().split('\n');
  const [header = [], ...rows] = lines.map((line) => line.split(',').map((cell) => cell.trim()));
  return rows.map((cells) => Object.fromEntries(header.map((name, index) => [name, cells[index]])));
}
