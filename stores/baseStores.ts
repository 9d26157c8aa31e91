import { openAccessStore } from './accessStore';
import { createGuestBackend } from './online/guestBackend';
import { createOverlayStore } from './overlayStore';
import { openPlaceStore } from './place/placeStore';
import { openPreferencesStore } from './preferencesStore';
import type { StoreDeps } from './storeDeps';
import { openPrayerSettingsStore } from './times/prayerSettingsStore';
import { createTimesStore } from './times/timesStore';

/** The stores that features build on. */
export async function openBaseStores(deps: StoreDeps) {
  const access = await openAccessStore(deps);
  const place = await openPlaceStore(deps);
  const prayerSettings = await openPrayerSettingsStore(deps);
  return {
    access,
    guestBackend: createGuestBackend(deps.services.backend, () => access.getState().code),
    overlays: createOverlayStore(),
    place,
    prayerSettings,
    preferences: await openPreferencesStore(deps),
    times: createTimesStore({ ...deps, place, prayerSettings }),
  };
}

export type BaseDeps = StoreDeps & Awaited<ReturnType<typeof openBaseStores>>;
