import { createStore } from 'zustand/vanilla';
import { READER_SIZE, type Reciter } from '../../constants/quran';
import { storedSetting } from '../../database/settings';
import type { VerseRef } from '../../utils/quran/surah';
import { openSavedStore, type SavedStore } from '../savedStore';
import type { StoreDeps } from '../storeDeps';

type ReaderSettings = { sizePercent: number; showsMeaning: boolean; reciter: Reciter };

export type ReaderSettingsStore = SavedStore<ReaderSettings>;

const savedSettings = storedSetting<ReaderSettings>('readerSettings', {
  sizePercent: READER_SIZE.usual,
  showsMeaning: true,
  reciter: 'alafasy',
});

export function openReaderSettingsStore({ database }: StoreDeps): Promise<ReaderSettingsStore> {
  return openSavedStore(database, savedSettings);
}

const savedPosition = storedSetting<VerseRef | null>('readingPosition', null);

export async function openReadingStore({ database }: StoreDeps) {
  const saved = await savedPosition.load(database);
  const store = createStore(() => ({ position: saved }));

  /** The position moves at once, even if the write then fails and this rejects. */
  async function mark(position: VerseRef): Promise<void> {
    const before = store.getState().position;
    if (before?.surah === position.surah && before.verse === position.verse) return;
    store.setState({ position });
    await savedPosition.save(database, position);
  }

  /** Where reading has got to in a surah, or else its first verse. */
  function verseIn(surah: number): number {
    const { position } = store.getState();
    return position?.surah === surah ? position.verse : 1;
  }

  return { ...store, mark, verseIn };
}

export type ReadingStore = Awaited<ReturnType<typeof openReadingStore>>;
