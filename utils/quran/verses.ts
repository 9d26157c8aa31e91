import { SURAH_FILES } from '../../assets/quran/files';
import type { Verse } from './surah';

/** A verse, with the run of verses that its meaning renders together. */
export type ReaderVerse = Verse & { meaningFrom: number; meaningTo: number };

export function loadVerses(surah: number): Verse[] {
  return (SURAH_FILES[surah - 1]?.() as { verses: Verse[] } | undefined)?.verses ?? [];
}

export function loadBasmala(): string {
  return loadVerses(1)[0]?.arabic ?? '';
}

/** Where one sentence renders several verses, the source repeats it for each of them. */
export function withMeaningRuns(verses: Verse[]): ReaderVerse[] {
  return verses.map((verse, index) => {
    let first = index;
    let last = index;
    while (verses[first - 1]?.tr === verse.tr) first -= 1;
    while (verses[last + 1]?.tr === verse.tr) last += 1;
    return { ...verse, meaningFrom: first + 1, meaningTo: last + 1 };
  });
}

/** `183-184`, or null for a verse that has its meaning to itself. */
export function meaningRange({ meaningFrom, meaningTo }: ReaderVerse): string | null {
  return meaningFrom === meaningTo ? null : `${meaningFrom}-${meaningTo}`;
}

/** The verse as it is shared or saved. */
export function quoteVerse(verse: ReaderVerse): string {
  const range = meaningRange(verse);
  return `${verse.arabic}\n\n${range ? `(${range}) ` : ''}${verse.tr}`;
}

/** For drawing only. A pause mark stands on a space, and a line that broke there would misplace it. */
export function withPauseMarksHeld(arabic: string): string {
  return arabic.replace(/ (?=[\u06d6-\u06dc])/g, '\u00a0');
}
