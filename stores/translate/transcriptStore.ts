import { createStore } from 'zustand/vanilla';
import {
  deleteTranslations,
  loadTranslations,
  saveTranslations,
} from '../../database/translations';
import type { Translation } from '../../utils/translate/translation';
import type { StoreDeps } from '../storeDeps';

type Transcript = {
  /** Newest first. Null until it is loaded. */
  translations: Translation[] | null;
  /** Whether the disk lacks any. They are shown all the same, and saved with the next one. */
  unsaved: boolean;
  unreadable: boolean;
};

export function createTranscriptStore({ database }: StoreDeps) {
  const store = createStore<Transcript>(() => ({
    translations: null,
    unsaved: false,
    unreadable: false,
  }));

  async function load() {
    const { translations, unreadable } = store.getState();
    if (translations && !unreadable) return;
    await loadTranslations(database).then(
      (saved) => store.setState({ translations: saved, unreadable: false }),
      () => store.setState({ unreadable: true }),
    );
  }

  function add(translation: Translation) {
    const translations = [translation, ...(store.getState().translations ?? [])];
    const toSave = store.getState().unsaved ? [...translations].reverse() : [translation];
    store.setState({ translations });
    saveTranslations(database, toSave).then(
      () => store.setState({ unsaved: false }),
      () => store.setState({ unsaved: true }),
    );
  }

  async function clear() {
    await deleteTranslations(database);
    store.setState({ translations: [], unsaved: false });
  }

  return { ...store, load, add, clear };
}

export type TranscriptStore = ReturnType<typeof createTranscriptStore>;
