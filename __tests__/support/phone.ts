import { createStandIns } from '../../dev/standIns';
import { changeWhileAway, createWorld } from '../../dev/world';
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

/** Lets time pass where there are no screens. With screens, use `pass`. */
export const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** The app's stores and their upkeep, with no screens. */
export async function openSession(phone) {
  const store = createSessionStore(phone.services);
  await store.open();
  await settle();
  const { session, failure } = store.getState();
  if (failure) throw new Error(failure);
  return { ...session, close: store.close };
}

/** Leaves the app and returns, where there are no screens. */
export async function comeBack(phone, knobs = {}) {
  changeWhileAway(phone.world, knobs);
  await settle();
}

/** What the app has handed to the rest of the phone. */
export const handovers = (phone) => phone.services.links.handovers.getState();

export function requestsTo(phone, endpoint) {
  return phone.services.backend.server.calls
    .filter((call) => call.to === endpoint)
    .map((call) => call.request);
}
