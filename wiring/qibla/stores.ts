import type { Stop } from '../../services/liveValue';
import type { BaseDeps } from '../../stores/baseStores';
import { openHolyPlacesStore } from '../../stores/holyPlacesStore';
import type { Stores } from '../../stores/stores';
import type { AccessStores } from '../access/stores';
import type { OnlineStores } from '../online/stores';
import type { BuildStores } from '../build/stores';

export async function openQiblaStores(deps: BaseDeps & AccessStores & OnlineStores & BuildStores) {
  return { holyPlaces: await openHolyPlacesStore(deps) };
}

export type QiblaStores = Awaited<ReturnType<typeof openQiblaStores>>;

export function qiblaStarts(_deps: BaseDeps & Stores): Stop[] {
  return [];
}
