import type { BaseDeps } from '../baseStores';
import { openReaderSettingsStore, openReadingStore } from './readingStores';
import { createRecitationStore } from './recitationStore';

export async function openQuranStores(deps: BaseDeps) {
  const reading = await openReadingStore(deps);
  const readerSettings = await openReaderSettingsStore(deps);
  const recitation = createRecitationStore({ ...deps, reading, readerSettings });
  return { reading, readerSettings, recitation };
}
