import type { Media } from '../../utils/media/media';
import { createAudio } from '../audio';
import { createHttpBackend } from '../http/backend';
import type { Services } from '../services';
import { createAudioSession } from './audioSession';
import { phoneClock } from './clock';
import { phoneCompass } from './compass';
import { phoneCountdown } from './countdown';
import { createPhoneDevice } from './device';
import { phoneExactAlarms } from './exactAlarms';
import { phoneHaptics } from './haptics';
import { phoneLinks } from './links';
import { phoneLocation } from './location';
import { phoneMap } from './map';
import { createPhoneNetwork } from './network';
import { createPhoneNotifications } from './notifications';
import { bundledOperator } from './operator';
import { createPhoneRecorder } from './recorder';
import { createPhoneSpeaker } from './speaker';
import { connectSqlite } from './sqlite';

/** The media is handed in, because only Metro can list a folder. */
export function createPhoneServices(media: Media): Services {
  const operator = bundledOperator();
  const audioSession = createAudioSession();
  return {
    audio: createAudio(createPhoneSpeaker(audioSession)),
    backend: createHttpBackend(operator.apiUrl),
    clock: phoneClock,
    compass: phoneCompass,
    connectDatabase: connectSqlite,
    countdown: phoneCountdown,
    device: createPhoneDevice(),
    exactAlarms: phoneExactAlarms,
    haptics: phoneHaptics,
    links: phoneLinks,
    location: phoneLocation,
    map: phoneMap,
    media,
    network: createPhoneNetwork(),
    notifications: createPhoneNotifications(),
    operator,
    recorder: createPhoneRecorder(audioSession),
  };
}
