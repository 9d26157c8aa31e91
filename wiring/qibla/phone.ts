import type { QiblaServices } from './services';

export function qiblaPhone(): QiblaServices {
  return {};
}
