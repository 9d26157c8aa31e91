import { storedSetting } from '../../database/settings';
import { openSavedStore } from '../savedStore';
import type { StoreDeps } from '../storeDeps';

/** Whether questions and recordings may go to the operator's provider. */
export function openConsentStore({ database }: StoreDeps) {
  return openSavedStore(database, storedSetting('consent', { given: false }));
}
