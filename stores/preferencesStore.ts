import type { Language } from '../constants/languages';
import type { Light } from '../constants/palettes';
import { storedSetting } from '../database/settings';
import type { Device } from '../services/device';
import type { Stop } from '../services/liveValue';
import { openSavedStore, type SavedStore } from './savedStore';
import type { StoreDeps } from './storeDeps';

export type Preferences = { language: Language; light: Light | 'auto' };

export type PreferencesStore = SavedStore<Preferences>;

export function defaultLanguage(device: Device): Language {
  return device.languageCode === 'en' ? 'en' : 'tr';
}

export function openPreferencesStore({ services, database }: StoreDeps): Promise<PreferencesStore> {
  const language = defaultLanguage(services.device);
  return openSavedStore(
    database,
    storedSetting<Preferences>('preferences', { language, light: 'auto' }),
  );
}

export function onLanguageChange(preferences: PreferencesStore, listener: () => void): Stop {
  return preferences.subscribe(({ language }, before) => {
    if (language !== before.language) listener();
  });
}
