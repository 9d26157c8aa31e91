import type { Fix } from '../utils/geo/coordinates';
import type { Stop } from './liveValue';
import type { Permission } from './permission';

export type LocationService = {
  permission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
  /** One fix, good enough to tell the city. It may reject, and indoors it may never settle. */
  currentFix: () => Promise<Fix>;
  /** Precise fixes until stopped. It stays quiet when the phone has none to give. */
  watchFixes: (onFix: (fix: Fix) => void) => Stop;
};
