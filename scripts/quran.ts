import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { parseMeaningFile, verseKey } from './quran/meaningFile';
import { readSources } from './quran/sources';
import { runCommand } from './support/runCommand';

const FOLDER = join(__dirname, '../assets/quran');
const DIYANET = 'Diyanet İşleri Başkanlığı';

/** One item a line, so that a change shows in a diff. */
function jsonList(items: object[]): string {
  return `[\n${items.map((item) => JSON.stringify(item)).join(',\n')}\n]`;
}

function write(name: string, content: string) {
  writeFileSync(join(FOLDER, name), `${content}\n`);
}

runCommand(() => {
  const { meaning: file, credit } = parseArgs({
    options: { meaning: { type: 'string' }, credit: { type: 'string' } },
  }).values;
  if (!file !== !credit?.trim()) {
    throw new Error('Give both or neither: --meaning <file> --credit "<translator and source>".');
  }

  const { arabic, surahs, diyanet } = readSources();
  const meaning = file
    ? parseMeaningFile(readFileSync(file, 'utf8'), [...diyanet.keys()])
    : diyanet;

  mkdirSync(FOLDER, { recursive: true });
  for (const { number } of surahs) {
    const verses = arabic
      .filter(({ surah }) => surah === number)
      .map(({ ayah, text }) => ({
        number: ayah,
        arabic: text,
        tr: meaning.get(verseKey(number, ayah)),
      }));
    write(`${number}.json`, `{"verses":${jsonList(verses)}}`);
  }
  write('surahs.json', jsonList(surahs));
  write('meaning.json', JSON.stringify({ credit: credit?.trim() ?? DIYANET }));

  // Metro bundles only the files that a `require` names in full.
  const loaders = surahs.map(({ number }) => `  (): unknown => require('./${number}.json'),`);
  write('files.ts', ['export const SURAH_FILES = [', ...loaders, '];'].join('\n'));

  console.log(`Wrote ${arabic.length} verses to assets/quran. Meaning: ${credit ?? DIYANET}.`);
});
