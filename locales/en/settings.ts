import type { settings as turkish } from '../tr/settings';

export const settings: typeof turkish = {
  title: 'Settings',
  summary: 'Language and appearance',
  language: 'Language',
  light: 'Appearance',
  lights: { auto: 'Follow the prayers', dawn: 'Dawn', day: 'Day', dusk: 'Dusk', night: 'Night' },
  autoDetail: 'The sky changes with the prayer times',
};
