import { createPhoneNotifications } from '../../services/phone/notifications';
import type { AlertsServices } from './services';

export function alertsPhone(): AlertsServices {
  return { notifications: createPhoneNotifications() };
}
