import { useEffect, useState } from 'react';
import type { Fix } from '../../utils/geo/coordinates';
import { useInSight } from '../useInSight';
import { useServices } from '../useServices';
import { useStores } from '../useStores';
import { useLocationAllowed } from './useLocationAllowed';

/** Follows the phone while the screen is in sight, and tells the place store. It never prompts. */
export function useLiveFix(): Fix | null {
  const { location } = useServices();
  const { place } = useStores();
  const inSight = useInSight();
  const allowed = useLocationAllowed();
  const [fix, setFix] = useState<Fix | null>(null);

  useEffect(() => {
    if (!inSight || !allowed) return;
    const stop = location.watchFixes((latest) => {
      setFix(latest);
      place.noteFix(latest);
    });
    return () => {
      stop();
      setFix(null);
    };
  }, [inSight, allowed, location, place]);

  return fix;
}
