import type { Surah, VerseRef } from './surah';

export function allSurahs(): Surah[] {
  return require('../../assets/quran/surahs.json') as Surah[];
}

export function findSurah(number: number): Surah | undefined {
  return allSurahs()[number - 1];
}

export function surahName(number: number): string {
  return findSurah(number)?.nameTr ?? '';
}

export function verseExists({ surah, verse }: VerseRef): boolean {
  return Number.isInteger(verse) && verse >= 1 && verse <= (findSurah(surah)?.verseCount ?? 0);
}
