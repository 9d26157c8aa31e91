export type QiblaServices = object;
