import type { NotificationService } from '../../services/notifications';

export type AlertsServices = { notifications: NotificationService };
