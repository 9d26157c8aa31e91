import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '../constants/languages';
import { MECCA, MEDINA } from '../utils/cities/holyCities';
import { toRows } from './cities/rows';
import { turkishEntries } from './cities/turkey';
import { foreignEntries } from './cities/world';
import { runCommand } from './support/runCommand';

const FOLDER = join(__dirname, '../assets/cities');

/** Hermes has no Intl.DisplayNames, so the names are written out here. */
function countryLine(code: string): string {
  const names = LANGUAGES.map((language) => [
    language,
    new Intl.DisplayNames(language, { type: 'region' }).of(code),
  ]);
  return `"${code}":${JSON.stringify(Object.fromEntries(names))}`;
}

runCommand(async () => {
  const entries = [
    ...[MECCA, MEDINA].map((city) => ({
      ...city,
      aliases: [city === MECCA ? 'Makkah' : 'Madinah'],
      followsProvince: false,
    })),
    ...(await turkishEntries()),
    ...(await foreignEntries()),
  ];
  const cities = toRows(entries).map((row) => JSON.stringify(row));
  const countries = [...new Set(entries.map((entry) => entry.country))].sort().map(countryLine);

  writeFileSync(join(FOLDER, 'cities.json'), `[\n${cities.join(',\n')}\n]\n`);
  writeFileSync(join(FOLDER, 'countries.json'), `{\n${countries.join(',\n')}\n}\n`);
  console.log(`Wrote ${cities.length} places in ${countries.length} countries to assets/cities.`);
});
