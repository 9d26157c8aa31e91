import type { Translate } from '../../locales/i18n';
import type { VerseRef } from './surah';
import { surahName } from './surahs';

/** `Bakara, 255. ayet`. */
export function verseLabel({ surah, verse }: VerseRef, t: Translate): string {
  return t('quran.verseOf', { surah: surahName(surah), verse });
}
