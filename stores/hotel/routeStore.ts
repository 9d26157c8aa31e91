import { createStore } from 'zustand/vanilla';
import type { RouteReply } from '../../api/contract';
import { SECOND_MS } from '../../constants/time';
import type { Failure } from '../../services/backend';
import type { Clock } from '../../services/clock';
import { createLatestCall } from '../../utils/async/latestCall';
import type { Coordinates, Fix } from '../../utils/geo/coordinates';
import { walkLeft } from '../../utils/hotel/walkLeft';
import type { GuestBackend } from '../online/guestBackend';

/** A fix comes every second, and roaming data is dear. */
const ASK_AT_MOST_EVERY_MS = 30 * SECOND_MS;
/** Wider than any street around the two mosques. */
const OFF_ROUTE_M = 50;

type RouteState = { route: RouteReply | null; failure: Failure | null; loading: boolean };

/** One screen's walking route. It is asked for again only after a failure or a wrong turn. */
export function createRouteStore(backend: GuestBackend, clock: Clock, to: Coordinates) {
  const store = createStore<RouteState>(() => ({ route: null, failure: null, loading: false }));
  const call = createLatestCall();
  let askedAt = -Infinity;

  async function ask(from: Coordinates): Promise<void> {
    const signal = call.start();
    askedAt = clock.now();
    store.setState({ loading: true, failure: null });

    const ends = { from: { lat: from.lat, lon: from.lon }, to: { lat: to.lat, lon: to.lon } };
    const reply = await backend.route(ends, signal);
    if (signal.aborted) return;
    if (reply.ok) store.setState({ loading: false, route: reply.value });
    else store.setState({ loading: false, route: null, failure: reply.failure });
  }

  function follow(fix: Fix): void {
    if (clock.now() - askedAt < ASK_AT_MOST_EVERY_MS) return;
    const { route } = store.getState();
    if (!route || walkLeft(route, fix).strayM > OFF_ROUTE_M + fix.accuracyM) void ask(fix);
  }

  /** Drops a request that is under way. The next fix may ask at once. */
  function pause(): void {
    call.abort();
    askedAt = -Infinity;
    store.setState({ loading: false, failure: null });
  }

  return { ...store, ask, follow, pause };
}
