import type { Stop } from '../../services/liveValue';
import type { BaseDeps } from '../../stores/baseStores';
import type { Stores } from '../../stores/stores';

export async function openAccessStores(_deps: BaseDeps) {
  return {};
}

export type AccessStores = Awaited<ReturnType<typeof openAccessStores>>;

export function accessStarts(_deps: BaseDeps & Stores): Stop[] {
  return [];
}
