import { createAudio } from '../../services/audio';
import { createAudioSession } from '../../services/phone/audioSession';
import { createPhoneRecorder } from '../../services/phone/recorder';
import { createPhoneSpeaker } from '../../services/phone/speaker';
import type { QuranServices } from './services';

export function quranPhone(): QuranServices {
  const audioSession = createAudioSession();
  return {
    audio: createAudio(createPhoneSpeaker(audioSession)),
    recorder: createPhoneRecorder(audioSession),
  };
}
