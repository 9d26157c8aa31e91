import { storedSetting } from '../database/settings';
import { openSavedStore } from './savedStore';
import type { StoreDeps } from './storeDeps';

const bookmark = storedSetting<{ lastViewedId: string | null }>('holyPlaces', {
  lastViewedId: null,
});

export function openHolyPlacesStore({ database }: StoreDeps) {
  return openSavedStore(database, bookmark);
}
