import type { Words } from '../../constants/languages';
import type { Prayer } from '../../constants/prayers';
import type { Media, BundledSound } from '../media/media';
import type { AlertChoice } from './choices';

type SystemSound = { id: 'phone' | 'silent'; name: Words };

export type AlertSound = BundledSound | SystemSound;

export const PHONE_TONE: SystemSound = {
  id: 'phone',
  name: { tr: 'Telefonun sesi', en: "Phone's tone" },
};

export const SILENCE: SystemSound = { id: 'silent', name: { tr: 'Ses yok', en: 'No sound' } };

export function isBundled(sound: AlertSound): sound is BundledSound {
  return 'alertFile' in sound;
}

/** The best suited comes first. */
function adhansFor(prayer: Prayer, { adhans }: Media): BundledSound[] {
  const ordinary = adhans.filter((adhan) => !adhan.morning);
  const morning = adhans.filter((adhan) => adhan.morning);
  return prayer === 'imsak' ? [...morning, ...ordinary] : ordinary;
}

export function soundsFor(prayer: Prayer, media: Media): AlertSound[] {
  return [...adhansFor(prayer, media), ...media.chimes, PHONE_TONE, SILENCE];
}

/** No adhan is called at sunrise, and one heard before Akşam would break a fast. */
function defaultSound(prayer: Prayer, { offsetMin }: AlertChoice, media: Media): AlertSound {
  const [chime] = media.chimes;
  if (prayer === 'sunrise' || offsetMin > 0) return chime;
  return adhansFor(prayer, media)[0] ?? chime;
}

/** The pilgrim's pick, as long as this build still has it. */
export function soundOf(prayer: Prayer, choice: AlertChoice, media: Media): AlertSound {
  const picked = soundsFor(prayer, media).find(({ id }) => id === choice.soundId);
  return picked ?? defaultSound(prayer, choice, media);
}

export function isEarlyAdhan({ offsetMin, soundId }: AlertChoice, { adhans }: Media): boolean {
  return offsetMin > 0 && adhans.some(({ id }) => id === soundId);
}
