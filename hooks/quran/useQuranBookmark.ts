import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { verseLabel } from '../../utils/quran/verseLabel';
import { useStores } from '../useStores';

/** Where the pilgrim left off, in words. It loads no surah. */
export function useQuranBookmark(): string {
  const { t } = useTranslation();
  const { position } = useStore(useStores().reading);
  return position ? verseLabel(position, t) : t('quran.begin');
}
