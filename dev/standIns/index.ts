import type { Services } from '../../services/services';
import { accessStandIns } from '../../wiring/access/standIns';
import { alertsStandIns } from '../../wiring/alerts/standIns';
import { buildStandIns } from '../../wiring/build/standIns';
import { guideStandIns } from '../../wiring/guide/standIns';
import { hotelStandIns } from '../../wiring/hotel/standIns';
import { onlineStandIns } from '../../wiring/online/standIns';
import { qiblaStandIns } from '../../wiring/qibla/standIns';
import { quranStandIns } from '../../wiring/quran/standIns';
import { liveKnob, type World } from '../world';
import { standInClock } from './clock';
import { standInDevice } from './device';
import { standInHaptics } from './haptics';
import { standInLinks } from './links';
import { standInLocation } from './location';

export function createStandIns(world: World, connectDatabase: Services['connectDatabase']) {
  return {
    connectDatabase,
    clock: standInClock(world),
    device: standInDevice(world),
    haptics: standInHaptics(),
    links: standInLinks(world),
    location: standInLocation(world),
    network: { online: liveKnob(world, 'online') },
    ...accessStandIns(world),
    ...alertsStandIns(world),
    ...buildStandIns(world),
    ...guideStandIns(world),
    ...hotelStandIns(world),
    ...onlineStandIns(world),
    ...qiblaStandIns(world),
    ...quranStandIns(world),
  } satisfies Services;
}

export type StandIns = ReturnType<typeof createStandIns>;
