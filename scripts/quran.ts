import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseMeaningFile, verseKey } from './quran/meaningFile';
import { readSources } from './quran/sources';
import { readArguments } from './support/readArguments';
import { readText } from './support/readText';
import { runCommand } from './support/runCommand';

const FOLDER = join(__dirname, '../assets/quran');
const DIYANET = 'Diyanet İşleri Başkanlığı';
const USAGE = 'Usage: npm run quran -- --meaning <file> --credit "<translator and source>"';

/** One item a line, so that a change shows in a diff. */
function jsonList(items: object[]): string {
  return `[\n${items.map((item) => JSON.stringify(item)).join(',\n')}\n]`;
}

function write(name: string, content: string) {
  writeFileSync(join(FOLDER, name), `${content}\n`);
}

runCommand(() => {
  const options = readArguments(process.argv.slice(2), ['meaning', 'credit'], USAGE);
  const file = options.meaning;
  const credit = options.credit?.trim();
  if (Boolean(file) !== Boolean(credit)) throw new Error(`Give both options or neither.\n${USAGE}`);

  const { arabic, surahs, diyanet } = readSources();
  const meaning = file ? parseMeaningFile(readText(file), [...diyanet.keys()]) : diyanet;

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
  write('meaning.json', JSON.stringify({ credit: credit ?? DIYANET }));

  // Metro bundles only the files that a `require` names in full.
  const loaders = surahs.map(({ number }) => `  (): unknown => require('./${number}.json'),`);
  write('files.ts', ['export const SURAH_FILES = [', ...loaders, '];'].join('\n'));

  console.log(`Wrote ${arabic.length} verses to assets/quran. Meaning: ${credit ?? DIYANET}.`);
});
