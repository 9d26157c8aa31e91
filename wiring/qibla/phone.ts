import { phoneCompass } from '../../services/phone/compass';
import type { QiblaServices } from './services';

export function qiblaPhone(): QiblaServices {
  return { compass: phoneCompass };
}
