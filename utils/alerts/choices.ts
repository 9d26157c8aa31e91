import { type Prayer, PRAYERS } from '../../constants/prayers';

export const OFFSETS_MIN = [0, 15, 30, 45] as const;

export type AlertChoice = {
  enabled: boolean;
  offsetMin: (typeof OFFSETS_MIN)[number];
  /** Null until the pilgrim picks one, so that the default can follow the offset and the build. */
  soundId: string | null;
};

export type AlertChoices = Record<Prayer, AlertChoice>;

const ON_TIME: AlertChoice = { enabled: true, offsetMin: 0, soundId: null };

export const DEFAULT_ALERT_CHOICES: AlertChoices = {
  imsak: ON_TIME,
  sunrise: { ...ON_TIME, enabled: false },
  dhuhr: ON_TIME,
  asr: ON_TIME,
  maghrib: ON_TIME,
  isha: ON_TIME,
};

export function alertedPrayers(choices: AlertChoices): Prayer[] {
  return PRAYERS.filter((prayer) => choices[prayer].enabled);
}
