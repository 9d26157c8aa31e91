import type { Stop } from '../../services/liveValue';
import type { BaseDeps } from '../../stores/baseStores';
import { openReaderSettingsStore, openReadingStore } from '../../stores/readingStores';
import { createRecitationStore, startRecitationUpkeep } from '../../stores/recitationStore';
import { createInterpreterStore, startInterpreterUpkeep } from '../../stores/interpreterStore';
import { createTranscriptStore } from '../../stores/transcriptStore';
import { openTranslateSettingsStore } from '../../stores/translateSettingsStore';
import type { Stores } from '../../stores/stores';
import type { AccessStores } from '../access/stores';
import type { OnlineStores } from '../online/stores';
import type { BuildStores } from '../build/stores';

export async function openQuranStores(deps: BaseDeps & AccessStores & OnlineStores & BuildStores) {
  const reading = await openReadingStore(deps);
  const readerSettings = await openReaderSettingsStore(deps);
  const transcript = createTranscriptStore(deps);
  const translateSettings = await openTranslateSettingsStore(deps);
  return {
    transcript,
    translateSettings,
    interpreter: createInterpreterStore({ ...deps, transcript, translateSettings }),
    reading,
    readerSettings,
    recitation: createRecitationStore({ ...deps, reading, readerSettings }),
  };
}

export type QuranStores = Awaited<ReturnType<typeof openQuranStores>>;

export function quranStarts(deps: BaseDeps & Stores): Stop[] {
  return [startRecitationUpkeep(deps), startInterpreterUpkeep(deps)];
}
