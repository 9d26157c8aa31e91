import { join } from 'node:path';
import { readCsv } from '../support/readCsv';
import type { Entry } from './entry';

type Named = { name: string; country: string };

const COLUMNS = ['country', 'source', 'turkish', 'english', 'aliases'] as const;
const OWN_NAMES = readCsv(join(__dirname, 'names.csv'), COLUMNS);
const GERMAN_SPEAKING = ['DE', 'AT', 'CH'];
/** GeoNames writes these countries' names with scholarly marks that no road sign has: Şabyā. */
const TRANSLITERATED = 'AE AF BD BH EG IN IQ IR JO JP KW LB LY NP OM PK PS QA SA SD SY YE'.split(
  ' ',
);

function ownNames(town: Named) {
  return OWN_NAMES.find((row) => row.source === town.name && row.country === town.country);
}

function plainName({ name, country }: Named): string {
  return TRANSLITERATED.includes(country)
    ? name.normalize('NFD').replace(/[\p{M}`‘’]/gu, '')
    : name;
}

/** München as Muenchen. */
function withoutUmlauts(name: string): string {
  return name.normalize('NFD').replaceAll('\u0308', 'e');
}

export function hasOwnNames(town: Named): boolean {
  return ownNames(town) !== undefined;
}

export function namesOf(town: Named): Pick<Entry, 'name' | 'nameEn' | 'aliases'> {
  const { turkish = '', english = '', aliases = '' } = ownNames(town) ?? {};
  const plain = plainName(town);
  const spellings = [plain, ...aliases.split(';').filter(Boolean)];
  const typed = GERMAN_SPEAKING.includes(town.country) ? spellings.map(withoutUmlauts) : [];
  return { name: turkish || plain, nameEn: english || plain, aliases: [...spellings, ...typed] };
}

export function assertNamesAreUsed(towns: Named[]): void {
  const used = new Set(towns.map(ownNames));
  const unused = OWN_NAMES.filter((row) => !used.has(row)).map((row) => row.source);
  if (unused.length > 0) throw new Error(`names.csv: no source has ${unused.join(', ')}.`);
}
