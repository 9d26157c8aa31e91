import { useIsFocused } from '@react-navigation/native';
import { useLiveValue } from './useLiveValue';
import { useServices } from './useServices';

/** Whether the pilgrim can see this screen. Timers and sensors run only then. */
export function useInSight(): boolean {
  const focused = useIsFocused();
  const active = useLiveValue(useServices().device.active);
  return focused && active;
}
