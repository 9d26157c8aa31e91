import type { AccessServices } from './services';

export function accessPhone(): AccessServices {
  return {};
}
