import type { CompassSample } from '../utils/compass/sample';
import type { Stop } from './liveValue';

export type CompassService = {
  isPresent: () => Promise<boolean>;
  /** Raw samples until stopped. It needs no permission. */
  watchSamples: (onSample: (sample: CompassSample) => void) => Stop;
  /** How many degrees out the system thinks it is. Only iOS says, and only with location allowed. */
  watchSystemError: (onError: (degrees: number) => void) => Stop;
};
