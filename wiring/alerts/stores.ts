import type { Stop } from '../../services/liveValue';
import { startAdhanOnTap } from '../../stores/adhanStore';
import { openAlertStores } from '../../stores/alertStores';
import { startAlertUpkeep } from '../../stores/alertUpkeep';
import type { BaseDeps } from '../../stores/baseStores';
import type { Stores } from '../../stores/stores';

export const openAlertsStores = openAlertStores;

export type AlertsStores = Awaited<ReturnType<typeof openAlertsStores>>;

export function alertsStarts(deps: BaseDeps & Stores): Stop[] {
  return [startAlertUpkeep(deps), startAdhanOnTap(deps)];
}
