import { useStore } from 'zustand';
import type { Coordinates } from '../../utils/geo/coordinates';
import { usePrayerTimes } from '../times/usePrayerTimes';
import { useStores } from '../useStores';

/** Where the pilgrim was last known to be. It neither asks for permission nor starts the GPS. */
export function useLastPosition(): Coordinates {
  const { place } = usePrayerTimes();
  return useStore(useStores().place, (state) => state.fix) ?? place.position;
}
