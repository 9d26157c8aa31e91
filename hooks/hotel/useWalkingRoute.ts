import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createRouteStore } from '../../stores/hotel/routeStore';
import type { Coordinates, Fix } from '../../utils/geo/coordinates';
import { hasArrived, isFar } from '../../utils/hotel/wayBack';
import { useOnline } from '../useOnline';
import { useServices } from '../useServices';
import { useStores } from '../useStores';

/** There is no route offline, at the door or from another city. A change of `hotel` is ignored. */
export function useWalkingRoute(fix: Fix | null, hotel: Coordinates) {
  const { clock } = useServices();
  const { guestBackend } = useStores();
  const online = useOnline();
  const [store] = useState(() => createRouteStore(guestBackend, clock, hotel));
  const { route, failure, loading } = useStore(store);
  const isWanted = online && fix !== null && !isFar(fix, hotel) && !hasArrived(fix, hotel);

  useEffect(() => (isWanted ? store.pause : undefined), [store, isWanted]);
  useEffect(() => {
    if (isWanted) store.follow(fix);
  }, [store, isWanted, fix]);

  return { route: isWanted ? route : null, failure, loading, online, askFrom: store.ask };
}

export type WalkingRoute = ReturnType<typeof useWalkingRoute>;
