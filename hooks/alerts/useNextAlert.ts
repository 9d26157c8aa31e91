import { useStore } from 'zustand';
import { MINUTE_MS } from '../../constants/time';
import type { Alert } from '../../utils/alerts/alert';
import { useNow } from '../useNow';
import { useStores } from '../useStores';

export function useNextAlert(): Alert | undefined {
  const now = useNow(MINUTE_MS);
  return useStore(useStores().alerts)?.plan.find(({ prayer, at }) => prayer && at > now);
}
