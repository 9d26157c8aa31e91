import type { Language } from '../constants/languages';
import type { Light } from '../constants/palettes';
import { storedSetting } from '../database/settings';
import { openSavedStore, type SavedStore } from './savedStore';
import type { StoreDeps } from './storeDeps';

export type Preferences = { language: Language; light: Light | 'auto' };

export type PreferencesStore = SavedStore<Preferences>;

export function openPreferencesStore({ services, database }: StoreDeps): Promise<PreferencesStore> {
  const language = services.device.languageCode === 'en' ? 'en' : 'tr';
  return openSavedStore(
    database,
    storedSetting<Preferences>('preferences', { language, light: 'auto' }),
  );
}
