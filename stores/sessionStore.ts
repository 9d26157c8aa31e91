import { createStore } from 'zustand/vanilla';
import type { Database } from '../database/database';
import { eraseAllRecords } from '../database/eraseAllRecords';
import { openDatabase } from '../database/openDatabase';
import { translator } from '../locales/i18n';
import type { Stop } from '../services/liveValue';
import type { Services } from '../services/services';
import { openStores, type Stores } from './stores';
import { startUpkeep } from './upkeep';

export type Session = { stores: Stores; eraseData: () => Promise<void> };

type SessionState = { session: Session | null; failure: string | null };

/** One run of the app on its database: the stores that were loaded from it, and their upkeep. */
export function createSessionStore(services: Services) {
  const store = createStore<SessionState>(() => ({ session: null, failure: null }));
  let stopUpkeep: Stop | undefined;

  async function erase(database: Database, stores: Stores) {
    stopUpkeep?.();
    try {
      await eraseAllRecords(database);
    } catch (error) {
      stopUpkeep = startUpkeep({ services, database, ...stores });
      throw error;
    }
    await open();
    const t = translator(stores.preferences.getState().language);
    store.getState().session?.stores.overlays.showToast(t('about.erase.done'));
  }

  async function open() {
    store.setState({ session: null, failure: null });
    try {
      const database = await openDatabase(await services.connectDatabase());
      const stores = await openStores({ services, database });
      stopUpkeep = startUpkeep({ services, database, ...stores });
      store.setState({ session: { stores, eraseData: () => erase(database, stores) } });
    } catch (error) {
      store.setState({ failure: String(error) });
    }
  }

  return { ...store, open, close: () => stopUpkeep?.() };
}
