import type { Stop } from '../../services/liveValue';
import type { BaseDeps } from '../../stores/baseStores';
import { startCountdownSync } from '../../stores/countdownSync';
import type { Stores } from '../../stores/stores';
import type { AccessStores } from '../access/stores';
import type { OnlineStores } from '../online/stores';

export async function openBuildStores(_deps: BaseDeps & AccessStores & OnlineStores) {
  return {};
}

export type BuildStores = Awaited<ReturnType<typeof openBuildStores>>;

export function buildStarts(deps: BaseDeps & Stores): Stop[] {
  return [startCountdownSync(deps)];
}
