import { storedSetting } from '../../database/settings';
import { DEFAULT_ALERT_CHOICES } from '../../utils/alerts/choices';
import { openSavedStore } from '../savedStore';
import type { StoreDeps } from '../storeDeps';

export async function openAlertChoiceStores({ database }: StoreDeps) {
  return {
    alertChoices: await openSavedStore(
      database,
      storedSetting('alertChoices', DEFAULT_ALERT_CHOICES),
    ),
    /** "Sessiz": alerts before this instant come without sound. */
    quiet: await openSavedStore(database, storedSetting('quiet', { until: 0 })),
  };
}

export type AlertChoiceStores = Awaited<ReturnType<typeof openAlertChoiceStores>>;
