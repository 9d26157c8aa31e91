import type { Stop } from '../../services/liveValue';
import type { BaseDeps } from '../../stores/baseStores';
import type { Stores } from '../../stores/stores';
import type { AccessStores } from '../access/stores';
import type { OnlineStores } from '../online/stores';
import type { BuildStores } from '../build/stores';

export async function openQuranStores(_deps: BaseDeps & AccessStores & OnlineStores & BuildStores) {
  return {};
}

export type QuranStores = Awaited<ReturnType<typeof openQuranStores>>;

export function quranStarts(_deps: BaseDeps & Stores): Stop[] {
  return [];
}
