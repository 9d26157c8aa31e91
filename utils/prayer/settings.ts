export const METHODS = [
  'automatic',
  'diyanet',
  'ummAlQura',
  'muslimWorldLeague',
  'egyptian',
  'karachi',
  'northAmerica',
  'dubai',
  'kuwait',
  'qatar',
  'singapore',
] as const;

export type Method = (typeof METHODS)[number];

export const ASR_SCHOOLS = ['standard', 'hanafi'] as const;

export type PrayerSettings = {
  method: Method;
  asrSchool: (typeof ASR_SCHOOLS)[number];
  hijriCorrection: -1 | 0 | 1;
  liveCountdown: boolean;
};

export const DEFAULT_PRAYER_SETTINGS: PrayerSettings = {
  method: 'automatic',
  // Diyanet publishes the standard Asr, although most Turks are Hanafi.
  asrSchool: 'standard',
  hijriCorrection: 0,
  liveCountdown: false,
};
