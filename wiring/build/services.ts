export type BuildServices = object;
