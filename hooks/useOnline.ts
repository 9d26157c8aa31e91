import { useLiveValue } from './useLiveValue';
import { useServices } from './useServices';

export function useOnline(): boolean {
  return useLiveValue(useServices().network.online);
}
