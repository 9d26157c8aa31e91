import type { BaseDeps } from '../baseStores';
import { createInterpreterStore } from './interpreterStore';
import { createTranscriptStore } from './transcriptStore';
import { openTranslateSettingsStore } from './translateSettingsStore';

export async function openTranslateStores(deps: BaseDeps) {
  const transcript = createTranscriptStore(deps);
  const translateSettings = await openTranslateSettingsStore(deps);
  const interpreter = createInterpreterStore({ ...deps, transcript, translateSettings });
  return { transcript, translateSettings, interpreter };
}
