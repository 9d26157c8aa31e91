import type { Stop } from '../../services/liveValue';
import type { BaseDeps } from '../../stores/baseStores';
import { openHotelStore } from '../../stores/hotelStore';
import type { Stores } from '../../stores/stores';
import type { AccessStores } from '../access/stores';
import type { OnlineStores } from '../online/stores';
import type { BuildStores } from '../build/stores';

export async function openHotelStores(deps: BaseDeps & AccessStores & OnlineStores & BuildStores) {
  return { hotel: await openHotelStore(deps) };
}

export type HotelStores = Awaited<ReturnType<typeof openHotelStores>>;

export function hotelStarts(_deps: BaseDeps & Stores): Stop[] {
  return [];
}
