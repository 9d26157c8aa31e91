export type AccessServices = object;
