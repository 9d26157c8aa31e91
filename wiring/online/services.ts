export type OnlineServices = object;
