import { accessPhone } from '../../wiring/access/phone';
import { alertsPhone } from '../../wiring/alerts/phone';
import { buildPhone } from '../../wiring/build/phone';
import { guidePhone } from '../../wiring/guide/phone';
import { hotelPhone } from '../../wiring/hotel/phone';
import { onlinePhone } from '../../wiring/online/phone';
import { qiblaPhone } from '../../wiring/qibla/phone';
import { quranPhone } from '../../wiring/quran/phone';
import type { Services } from '../services';
import { phoneClock } from './clock';
import { createPhoneDevice } from './device';
import { phoneHaptics } from './haptics';
import { phoneLinks } from './links';
import { phoneLocation } from './location';
import { createPhoneNetwork } from './network';
import { connectSqlite } from './sqlite';

export function createPhoneServices(): Services {
  return {
    connectDatabase: connectSqlite,
    clock: phoneClock,
    device: createPhoneDevice(),
    haptics: phoneHaptics,
    links: phoneLinks,
    location: phoneLocation,
    network: createPhoneNetwork(),
    ...accessPhone(),
    ...alertsPhone(),
    ...buildPhone(),
    ...guidePhone(),
    ...hotelPhone(),
    ...onlinePhone(),
    ...qiblaPhone(),
    ...quranPhone(),
  };
}
