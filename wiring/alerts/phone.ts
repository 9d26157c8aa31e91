import type { AlertsServices } from './services';

export function alertsPhone(): AlertsServices {
  return {};
}
