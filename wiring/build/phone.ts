import type { BuildServices } from './services';

export function buildPhone(): BuildServices {
  return {};
}
