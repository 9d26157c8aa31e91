export type AlertsServices = object;
