import type { Stop } from '../../services/liveValue';
import type { BaseDeps } from '../../stores/baseStores';
import type { Stores } from '../../stores/stores';
import type { AccessStores } from '../access/stores';

export async function openOnlineStores(_deps: BaseDeps & AccessStores) {
  return {};
}

export type OnlineStores = Awaited<ReturnType<typeof openOnlineStores>>;

export function onlineStarts(_deps: BaseDeps & Stores): Stop[] {
  return [];
}
