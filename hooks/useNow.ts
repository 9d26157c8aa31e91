import { useCallback, useSyncExternalStore } from 'react';
import type { Instant } from '../utils/time/zone';
import { useInSight } from './useInSight';
import { useServices } from './useServices';

/** The time, rounded down to a step. It renders its caller at each step, while that is in sight. */
export function useNow(stepMs: number): Instant {
  const { clock } = useServices();
  const inSight = useInSight();

  const subscribe = useCallback(
    (onStep: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function waitForStep() {
        timer = setTimeout(
          () => {
            waitForStep();
            onStep();
          },
          stepMs - (clock.now() % stepMs),
        );
      }
      if (inSight) waitForStep();
      return () => clearTimeout(timer);
    },
    [clock, inSight, stepMs],
  );

  return useSyncExternalStore(subscribe, () => Math.floor(clock.now() / stepMs) * stepMs);
}
