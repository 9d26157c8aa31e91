import { once } from '../cache/remember';
import { toWesternDigits } from '../text/digits';
import { fold } from '../text/fold';
import { POPULAR_NAMES } from './popularNames';
import type { Surah } from './surah';
import { allSurahs, findSurah } from './surahs';

/** The verse is the one that was asked for, which the surah may not have. */
export type SurahMatch = { surah: Surah; verse?: number };

type Name = { match: SurahMatch; letters: string; consonants: string };

/** "Ayet" is no filler in Âyet-el Kürsî. */
const FILLER_WORDS = /\b(sure|suresi|surah|ayet|ayeti|verse)\b(?!\W?[eu]l\b)|سورة/g;
/** As in "Al-Baqarah" or "er Rahman", but not the start of Âl-i İmrân. */
const ARTICLE = /^ *[ae](l|n|r|t|z|sh?|dh?)[- ](?!i\b|imr|$)/;

/** Spaces, hyphens, apostrophes and doubled letters are where spellings differ most. */
function lettersOf(text: string): string {
  return fold(text)
    .replace(ARTICLE, '')
    .replace(FILLER_WORDS, '')
    .replace(/[^a-z\u0621-\u064a]/g, '')
    .replace(/(.)\1+/g, '$1');
}

/** Consonants that Turkish spells another way, as in Baqarah and Bakara, or Muhammed and Muhammet. */
const SOUND_ALIKES: Partial<Record<string, string>> = { q: 'k', w: 'v', j: 'c', d: 't', b: 'p' };

/** Arabic writes no short vowels, so Kehf is also Kahf. */
function consonantsOf(letters: string): string {
  return letters.replace(/[aeiou]/g, '').replace(/./g, (letter) => SOUND_ALIKES[letter] ?? letter);
}

function listNames(): Name[] {
  return allSurahs().flatMap((surah) => {
    const whole = { surah };
    const { nameTr, nameEn, nameAr } = surah;
    const own = { verse: undefined, names: [nameTr, nameEn, nameAr] };
    const popular = POPULAR_NAMES.filter((entry) => entry.surah === surah.number);
    return [own, ...popular].flatMap(({ verse, names }) => {
      const match = verse ? { surah, verse } : whole;
      return names
        .map(lettersOf)
        .map((letters) => ({ match, letters, consonants: consonantsOf(letters) }));
    });
  });
}

const knownNames = once(listNames);

function matchName(letters: string): SurahMatch[] {
  const names = knownNames();
  const consonants = consonantsOf(letters);
  const containing = names.filter((name) => name.letters.includes(letters));
  const ranked = [
    ...containing.filter((name) => name.letters === letters),
    ...containing.filter((name) => name.letters.startsWith(letters)),
    ...containing,
  ];
  const found = ranked.length > 0 ? ranked : names.filter((name) => name.consonants === consonants);
  return [...new Set(found.map((name) => name.match))];
}

/** Takes a name, a number, or either with a verse: `yasin`, `36`, `2:255`, `bakara 255`. */
export function searchSurahs(query: string): SurahMatch[] {
  const letters = lettersOf(query);
  const [first, second] = toWesternDigits(query).match(/\d+/g)?.map(Number) ?? [];
  if (letters) {
    return matchName(letters).map(({ surah, verse }) => ({ surah, verse: first ?? verse }));
  }
  if (first === undefined) return allSurahs().map((surah) => ({ surah }));
  const surah = findSurah(first);
  return surah ? [{ surah, verse: second }] : [];
}
