export type Surah = {
  number: number;
  nameAr: string;
  nameTr: string;
  /** As English spells it. Only search uses it. */
  nameEn: string;
  verseCount: number;
};

export type Verse = { number: number; arabic: string; tr: string };

export type VerseRef = { surah: number; verse: number };

/** In Fâtiha the basmala is the first verse, and Tevbe has none. */
export function opensWithBasmala(surah: number): boolean {
  return surah !== 1 && surah !== 9;
}
