import { getCalendars } from 'expo-localization';
import { namedZone } from '../../utils/time/zone';
import type { Clock } from '../clock';

export const phoneClock: Clock = {
  now: () => Date.now(),
  zone: () => namedZone(getCalendars()[0].timeZone ?? 'UTC'),
};
