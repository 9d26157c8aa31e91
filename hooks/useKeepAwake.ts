import { useEffect } from 'react';
import { useInSight } from './useInSight';
import { useServices } from './useServices';

/** Keeps the display on while the screen is in sight. */
export function useKeepAwake(): void {
  const { device } = useServices();
  const inSight = useInSight();
  useEffect(() => (inSight ? device.keepAwake() : undefined), [device, inSight]);
}
