import { useEffect } from 'react';
import { useInSight } from './useInSight';
import { useServices } from './useServices';

/** Keeps the display on while the screen is in sight. */
export function useKeepAwake(wanted = true): void {
  const { device } = useServices();
  const awake = useInSight() && wanted;
  useEffect(() => (awake ? device.keepAwake() : undefined), [device, awake]);
}
