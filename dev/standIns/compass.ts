import type { CompassService } from '../../services/compass';
import { earthField } from '../../utils/compass/earthField';
import type { World } from '../world';
import { standInClock } from './clock';
import { sensorVectors } from './sensorVectors';

const SAMPLE_INTERVAL_MS = 40;

export function standInCompass(world: World) {
  const clock = standInClock(world);
  const timers = new Set<ReturnType<typeof setInterval>>();
  const errorListeners = new Set<(degrees: number) => void>();

  const compass: CompassService = {
    isPresent: () => Promise.resolve(world.getState().compass),
    watchSamples(onSample) {
      const timer = setInterval(() => {
        const knobs = world.getState();
        if (!knobs.compass) return;
        onSample({ ...sensorVectors(knobs, earthField(knobs, clock.now())), atMs: Date.now() });
      }, SAMPLE_INTERVAL_MS);
      timers.add(timer);
      return () => {
        clearInterval(timer);
        timers.delete(timer);
      };
    },
    watchSystemError(onError) {
      errorListeners.add(onError);
      return () => errorListeners.delete(onError);
    },
  };

  return {
    ...compass,
    isWatched: () => timers.size + errorListeners.size > 0,
    reportSystemError: (degrees: number) => errorListeners.forEach((listener) => listener(degrees)),
  };
}
