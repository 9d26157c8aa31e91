import { storedSetting } from '../../database/settings';
import type { Direction } from '../../utils/translate/translation';
import { openSavedStore, type SavedStore } from '../savedStore';
import type { StoreDeps } from '../storeDeps';

export const TALK_MODES = ['hold', 'conversation'] as const;

type TranslateSettings = { direction: Direction; mode: (typeof TALK_MODES)[number] };

export type TranslateSettingsStore = SavedStore<TranslateSettings>;

const savedSettings = storedSetting<TranslateSettings>('translateSettings', {
  direction: { srcLang: 'tr', tgtLang: 'ar' },
  mode: 'hold',
});

export function openTranslateSettingsStore(deps: StoreDeps): Promise<TranslateSettingsStore> {
  return openSavedStore(deps.database, savedSettings);
}
