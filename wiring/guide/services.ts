export type GuideServices = object;
