import { type Reciter, RECITER_FOLDERS } from '../../constants/quran';
import { opensWithBasmala, type VerseRef } from './surah';
import { verseExists } from './surahs';

/** One recording: a verse, or the basmala, which counts as its surah's verse 0. */
export type Track = VerseRef;

export const BASMALA = 0;

/** Where listening to a verse begins. */
export function openingTrack({ surah, verse }: VerseRef): Track {
  return { surah, verse: verse === 1 && opensWithBasmala(surah) ? BASMALA : verse };
}

/** Null at the surah's end. */
export function trackAfter({ surah, verse }: Track): Track | null {
  const next = { surah, verse: verse + 1 };
  return verseExists(next) ? next : null;
}

export function verseBefore({ surah, verse }: Track): VerseRef | null {
  return verse > 1 ? { surah, verse: verse - 1 } : null;
}

export function verseOf({ surah, verse }: Track): VerseRef {
  return { surah, verse: Math.max(verse, 1) };
}

export function trackUrl(base: string, reciter: Reciter, { surah, verse }: Track): string {
  const numbers = verse === BASMALA ? [1, 1] : [surah, verse];
  const name = numbers.map((number) => String(number).padStart(3, '0')).join('');
  return `${base}/${RECITER_FOLDERS[reciter]}/${name}.mp3`;
}
