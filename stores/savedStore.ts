import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '../database/database';
import type { StoredSetting } from '../database/settings';
import { createSerialQueue } from '../utils/async/serialQueue';

export type SavedStore<Value> = StoreApi<Value> & {
  /** The state changes only once it is on the disk. If the write fails, this rejects. */
  save: (change: Partial<Value>) => Promise<void>;
};

export async function openSavedStore<Value extends object>(
  database: Database,
  setting: StoredSetting<Value>,
): Promise<SavedStore<Value>> {
  const saved = await setting.load(database);
  const store = createStore(() => saved);
  const enqueue = createSerialQueue();
  return {
    ...store,
    save: (change) =>
      enqueue(async () => {
        const next = { ...store.getState(), ...change };
        await setting.save(database, next);
        store.setState(next);
      }),
  };
}
