import { useOnline } from '../useOnline';
import { useServices } from '../useServices';

/** A map needs a Maps key, and a connection: offline it is a blank grid. */
export function useMapAvailable(): boolean {
  const { map } = useServices();
  return useOnline() && map.hasKey();
}
