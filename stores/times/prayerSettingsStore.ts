import { storedSetting } from '../../database/settings';
import { DEFAULT_PRAYER_SETTINGS, type PrayerSettings } from '../../utils/prayer/settings';
import { openSavedStore, type SavedStore } from '../savedStore';
import type { StoreDeps } from '../storeDeps';

export type PrayerSettingsStore = SavedStore<PrayerSettings>;

export function openPrayerSettingsStore({ database }: StoreDeps): Promise<PrayerSettingsStore> {
  return openSavedStore(database, storedSetting('prayerSettings', DEFAULT_PRAYER_SETTINGS));
}
