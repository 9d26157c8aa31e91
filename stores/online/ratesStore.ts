import { createStore } from 'zustand/vanilla';
import type { RatesReply } from '../../api/contract';
import { HOUR_MS } from '../../constants/time';
import { storedSetting } from '../../database/settings';
import type { Failure } from '../../services/backend';
import { onForeground } from '../../services/device';
import { type Stop, stopAll } from '../../services/liveValue';
import { createLatestCall } from '../../utils/async/latestCall';
import type { Instant } from '../../utils/time/zone';
import type { AccessStore } from '../accessStore';
import type { StoreDeps } from '../storeDeps';
import type { GuestBackend } from './guestBackend';

/** Its age goes by `receivedAt`, because the phone's clock may differ from the server's. */
type RateCache = RatesReply & { receivedAt: Instant };

type RatesState = { cache: RateCache | null; refreshing: boolean; failure: Failure | null };

type RatesDeps = StoreDeps & { guestBackend: GuestBackend; access: AccessStore };

const savedRates = storedSetting<RateCache | null>('rates', null);

export async function openRatesStore({ services, database, guestBackend, access }: RatesDeps) {
  const { clock, device, network } = services;
  const saved = await savedRates.load(database);
  const store = createStore<RatesState>(() => ({ cache: saved, refreshing: false, failure: null }));
  const call = createLatestCall();

  async function refresh() {
    const signal = call.start();
    store.setState({ refreshing: true });
    const reply = await guestBackend.rates({ base: 'SAR' }, signal);
    if (signal.aborted) return;
    if (!reply.ok) {
      store.setState({ refreshing: false, failure: reply.failure });
      return;
    }
    const cache = { ...reply.value, receivedAt: clock.now() };
    store.setState({ cache, refreshing: false, failure: null });
    // Rates that could not be saved are fetched again, so nothing is lost.
    await savedRates.save(database, cache).catch(() => undefined);
  }

  function refreshIfOld() {
    const { cache, refreshing } = store.getState();
    const fresh = cache !== null && Math.abs(clock.now() - cache.receivedAt) < HOUR_MS;
    if (!fresh && !refreshing) void refresh();
  }

  /** Gets a guest their first rates without a visit to the screen, so there are some on landing. */
  function startPrefetch(): Stop {
    function fetchIfNone() {
      if (access.getState().code && network.online.get() && !store.getState().cache) refreshIfOld();
    }

    fetchIfNone();
    return stopAll([
      access.subscribe(({ code }, before) => {
        if (code !== before.code) void refresh();
      }),
      network.online.subscribe(fetchIfNone),
      onForeground(device, fetchIfNone),
      () => {
        call.abort();
        store.setState({ refreshing: false });
      },
    ]);
  }

  return { ...store, refresh, refreshIfOld, startPrefetch };
}
