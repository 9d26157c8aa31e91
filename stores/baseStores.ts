import { createOverlayStore } from './overlayStore';
import { openPlaceStore } from './placeStore';
import { openPrayerSettingsStore } from './prayerSettingsStore';
import { openPreferencesStore } from './preferencesStore';
import type { StoreDeps } from './storeDeps';
import { createTimesStore } from './timesStore';

export async function openBaseStores(deps: StoreDeps) {
  const place = await openPlaceStore(deps);
  const prayerSettings = await openPrayerSettingsStore(deps);
  return {
    overlays: createOverlayStore(),
    preferences: await openPreferencesStore(deps),
    place,
    prayerSettings,
    times: createTimesStore({ ...deps, place, prayerSettings }),
  };
}

export type BaseDeps = StoreDeps & Awaited<ReturnType<typeof openBaseStores>>;
