import type { Services } from '../../services/services';
import { type World, liveKnob } from '../world';
import { standInAudio } from './audio';
import { standInBackend } from './backend';
import { standInClock } from './clock';
import { standInCompass } from './compass';
import { standInCountdown } from './countdown';
import { standInDevice } from './device';
import { standInExactAlarms } from './exactAlarms';
import { standInHaptics } from './haptics';
import { standInLinks } from './links';
import { standInLocation } from './location';
import { standInMap } from './map';
import { standInMedia } from './media';
import { standInNotifications } from './notifications';
import { sampleOperator } from './operator';
import { standInRecorder } from './recorder';

export function createStandIns(world: World, connectDatabase: Services['connectDatabase']) {
  return {
    audio: standInAudio(world),
    backend: standInBackend(world),
    clock: standInClock(world),
    compass: standInCompass(world),
    connectDatabase,
    countdown: standInCountdown(world),
    device: standInDevice(world),
    exactAlarms: standInExactAlarms(world),
    haptics: standInHaptics(),
    links: standInLinks(world),
    location: standInLocation(world),
    map: standInMap(world),
    media: standInMedia(),
    network: { online: liveKnob(world, 'online') },
    notifications: standInNotifications(world),
    operator: sampleOperator,
    recorder: standInRecorder(world),
  } satisfies Services;
}
