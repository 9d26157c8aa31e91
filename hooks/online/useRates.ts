import { useEffect } from 'react';
import { useStore } from 'zustand';
import { MINUTE_MS } from '../../constants/time';
import { useInSight } from '../useInSight';
import { useNow } from '../useNow';
import { useOnline } from '../useOnline';
import { useStores } from '../useStores';

/** The rates, kept under an hour old for as long as the screen is in sight. */
export function useRates() {
  const { rates } = useStores();
  const inSight = useInSight();
  const online = useOnline();
  const minute = useNow(MINUTE_MS);

  useEffect(() => {
    if (inSight) rates.refreshIfOld();
  }, [inSight, minute, online, rates]);

  return { ...useStore(rates), retry: () => void rates.refresh() };
}
