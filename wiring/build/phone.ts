import { phoneCountdown } from '../../services/phone/countdown';
import { phoneExactAlarms } from '../../services/phone/exactAlarms';
import { bundledMedia } from '../../services/phone/media';
import type { BuildServices } from './services';

export function buildPhone(): BuildServices {
  return { countdown: phoneCountdown, exactAlarms: phoneExactAlarms, media: bundledMedia() };
}
