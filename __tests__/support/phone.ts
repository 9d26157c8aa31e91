import { createStandIns } from '../../dev/standIns';
import { createWorld } from '../../dev/world';
import { createSessionStore } from '../../stores/sessionStore';
import { createDisk } from './disk';

/** A phone with a fresh install. It stops time, so that a test moves it with Jest's timers. */
export async function createPhone({
  now = '2027-02-02T10:00:00+03:00',
  disk = undefined,
  ...knobs
} = {}) {
  const storage = disk ?? (await createDisk());
  jest.useFakeTimers({ now: Date.parse(now) });
  const world = createWorld(knobs);
  return { world, disk: storage, services: createStandIns(world, storage.connect) };
}

/** The app's stores and their upkeep, with no screens. */
export async function openSession(phone) {
  const store = createSessionStore(phone.services);
  await store.open();
  await jest.advanceTimersByTimeAsync(0);
  const { session, failure } = store.getState();
  if (failure) throw new Error(failure);
  return { ...session, close: store.close };
}
