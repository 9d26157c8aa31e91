import type { Stop } from '../../services/liveValue';
import type { BaseDeps } from '../../stores/baseStores';
import { startGuideSaving } from '../../stores/guideSaving';
import { openGuideStore } from '../../stores/guideStore';
import type { Stores } from '../../stores/stores';
import type { AccessStores } from '../access/stores';
import type { OnlineStores } from '../online/stores';
import type { BuildStores } from '../build/stores';

export async function openGuideStores(deps: BaseDeps & AccessStores & OnlineStores & BuildStores) {
  return { guide: await openGuideStore(deps) };
}

export type GuideStores = Awaited<ReturnType<typeof openGuideStores>>;

export function guideStarts(deps: BaseDeps & Stores): Stop[] {
  return [startGuideSaving(deps)];
}
