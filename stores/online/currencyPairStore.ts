import { storedSetting } from '../../database/settings';
import { DEFAULT_PAIR } from '../../utils/currency/convert';
import { openSavedStore } from '../savedStore';
import type { StoreDeps } from '../storeDeps';

export function openCurrencyPairStore({ database }: StoreDeps) {
  return openSavedStore(database, storedSetting('currencyPair', DEFAULT_PAIR));
}
