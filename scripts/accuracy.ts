import { readPublishedTables } from './accuracy/publishedTables';
import { plainAdhan, refik, score, type Score } from './accuracy/score';
import { missedTargets } from './accuracy/targets';
import { runCommand } from './support/runCommand';

const COLUMN_WIDTH = 14;

function printRow(cells: string[]): void {
  console.log(
    cells
      .map((cell) => cell.padEnd(COLUMN_WIDTH))
      .join('')
      .trimEnd(),
  );
}

function cellsOf({ times, exact, withinAMinute, worst }: Score): string[] {
  return [String(times), `${exact.toFixed(2)}%`, `${withinAMinute.toFixed(2)}%`, `${worst} min`];
}

runCommand(() => {
  const [folder, ...extra] = process.argv.slice(2);
  if (!folder || extra.length > 0) {
    throw new Error('Usage: npm run accuracy -- <folder with index.json and its tables>');
  }
  const tables = readPublishedTables(folder);
  const missed: string[] = [];

  printRow(['group', 'engine', 'times', 'exact', 'within 1 min', 'worst']);
  for (const group of new Set(tables.map((table) => table.group))) {
    const inGroup = tables.filter((table) => table.group === group);
    const ours = score(inGroup, refik);
    printRow([group, 'Refik', ...cellsOf(ours)]);
    printRow([group, 'adhan preset', ...cellsOf(score(inGroup, plainAdhan))]);
    missed.push(...missedTargets(group, ours));
  }
  if (missed.length > 0) throw new Error(['Targets missed:', ...missed].join('\n'));
});
