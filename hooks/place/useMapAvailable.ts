import { useLiveValue } from '../useLiveValue';
import { useServices } from '../useServices';

/** Offline a map is a blank grid, so it is left out then too. */
export function useMapAvailable(): boolean {
  const { map, network } = useServices();
  return useLiveValue(network.online) && map.hasKey();
}
