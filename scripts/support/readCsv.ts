import { readText } from './readText';

/** The named columns of each row, for tables whose cells hold no commas or quotes. */
export function readCsv<Column extends string>(
  path: string,
  columns: readonly Column[],
): Record<Column, string>[] {
  const [header = [], ...rows] = readText(path)
    .split(/[\r\n]/)
    .map((line) => line.split(',').map((cell) => cell.trim()))
    .filter((cells) => cells.some(Boolean));

  const names = header.map((name) => name.toLowerCase());
  if (!columns.every((column) => names.includes(column))) {
    throw new Error(
      `${path}: the first line must name ${columns.join()}, with commas and no quotes. It is "${header.join()}".`,
    );
  }
  return rows.map((cells) => {
    const entries = columns.map((column) => [column, cells[names.indexOf(column)] ?? '']);
    return Object.fromEntries(entries) as Record<Column, string>;
  });
}
