/** Of a tawaf, and of a sa'y. */
export const ROUNDS = 7;

export const COUNTERS = ['tawaf', 'say'] as const;

export type Counter = (typeof COUNTERS)[number];

/** `travel` marks advice for the road, which is no part of the rite. */
export const RULINGS = [
  'farz',
  'vacip',
  'sunnet',
  'advised',
  'optional',
  'conditional',
  'travel',
] as const;

export type Ruling = (typeof RULINGS)[number];

export const RITES = ['umrah', 'hajj', 'voluntary'] as const;

export type Rite = (typeof RITES)[number];

export const HAJJ_TYPES = ['temettu', 'ifrad', 'kiran'] as const;

export type HajjType = (typeof HAJJ_TYPES)[number];

/** Each has its own list of steps. */
export const PROGRAMMES = ['umrah', ...HAJJ_TYPES, 'voluntary'] as const;

export type Programme = (typeof PROGRAMMES)[number];
