import { createStore } from 'zustand/vanilla';
import {
  deleteTranslations,
  insertTranslation,
  loadTranslations,
} from '../../database/translations';
import type { Translation } from '../../utils/translate/translation';
import type { StoreDeps } from '../storeDeps';

type Transcript = {
  /** Newest first. Null until it is loaded. */
  translations: Translation[] | null;
  /** Whether the newest one could not be written. It is shown all the same. */
  unsaved: boolean;
};

export function createTranscriptStore({ database }: StoreDeps) {
  const store = createStore<Transcript>(() => ({ translations: null, unsaved: false }));

  async function load() {
    if (store.getState().translations) return;
    store.setState({ translations: await loadTranslations(database) });
  }

  function add(translation: Translation) {
    store.setState(({ translations }) => ({
      translations: [translation, ...(translations ?? [])],
    }));
    insertTranslation(database, translation).then(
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
