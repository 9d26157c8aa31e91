import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MECCA, MEDINA } from '../utils/cities/holyCities';
import { keysOf, lineOf } from './cities/lines';
import { turkishEntries } from './cities/turkey';
import { foreignEntries } from './cities/world';
import { runCommand } from './support/runCommand';

const FOLDER = join(__dirname, '../assets/cities');

function write(file: string, data: unknown): void {
  writeFileSync(join(FOLDER, file), `${JSON.stringify(data, null, 1)}\n`);
}

/** Hermes has no Intl.DisplayNames, so the names are written out here. */
function countryNames(language: string, codes: string[]) {
  const names = new Intl.DisplayNames(language, { type: 'region' });
  return Object.fromEntries(codes.map((code) => [code, names.of(code)]));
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
  const countries = [...new Set(entries.map((entry) => entry.country))].sort();

  write(
    'cities.json',
    entries.map((entry) => lineOf(entry, entries)),
  );
  write('searchKeys.json', entries.map(keysOf));
  write('countries.json', { tr: countryNames('tr', countries), en: countryNames('en', countries) });
  console.log(`Wrote ${entries.length} places in ${countries.length} countries to assets/cities.`);
});
