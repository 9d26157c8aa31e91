import type { Light } from './palettes';

export const PRAYERS = ['imsak', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;

export type Prayer = (typeof PRAYERS)[number];

export const PRAYER_ICONS = {
  imsak: 'weather-night',
  sunrise: 'weather-sunset-up',
  dhuhr: 'weather-sunny',
  asr: 'weather-partly-cloudy',
  maghrib: 'weather-sunset-down',
  isha: 'moon-waning-crescent',
} as const satisfies Record<Prayer, string>;

/** The light that begins at each time. */
export const PRAYER_LIGHTS: Record<Prayer, Light> = {
  imsak: 'dawn',
  sunrise: 'day',
  dhuhr: 'day',
  asr: 'day',
  maghrib: 'dusk',
  isha: 'night',
};
