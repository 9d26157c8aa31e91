import { type Stop, stopAll } from '../services/liveValue';
import { accessStarts, openAccessStores } from '../wiring/access/stores';
import { alertsStarts, openAlertsStores } from '../wiring/alerts/stores';
import { buildStarts, openBuildStores } from '../wiring/build/stores';
import { guideStarts, openGuideStores } from '../wiring/guide/stores';
import { hotelStarts, openHotelStores } from '../wiring/hotel/stores';
import { onlineStarts, openOnlineStores } from '../wiring/online/stores';
import { qiblaStarts, openQiblaStores } from '../wiring/qibla/stores';
import { quranStarts, openQuranStores } from '../wiring/quran/stores';
import { openBaseStores } from './baseStores';
import { startPlaceTracking } from './placeTracking';
import type { StoreDeps } from './storeDeps';
import { startTimesClock } from './timesStore';

export async function openStores(deps: StoreDeps) {
  const base = await openBaseStores(deps);
  const first = { ...base, ...(await openAccessStores({ ...deps, ...base })) };
  const second = { ...first, ...(await openOnlineStores({ ...deps, ...first })) };
  const third = { ...second, ...(await openBuildStores({ ...deps, ...second })) };
  return {
    ...third,
    ...(await openAlertsStores({ ...deps, ...third })),
    ...(await openGuideStores({ ...deps, ...third })),
    ...(await openHotelStores({ ...deps, ...third })),
    ...(await openQiblaStores({ ...deps, ...third })),
    ...(await openQuranStores({ ...deps, ...third })),
  };
}

export type Stores = Awaited<ReturnType<typeof openStores>>;

/** The work that goes on whichever screen is open. It starts once every store has loaded. */
export function startUpkeep(deps: StoreDeps & Stores): Stop {
  return stopAll([
    startTimesClock(deps),
    startPlaceTracking(deps),
    ...accessStarts(deps),
    ...onlineStarts(deps),
    ...buildStarts(deps),
    ...alertsStarts(deps),
    ...guideStarts(deps),
    ...hotelStarts(deps),
    ...qiblaStarts(deps),
    ...quranStarts(deps),
  ]);
}
