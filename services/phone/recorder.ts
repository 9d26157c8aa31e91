import {
  AudioModule,
  getRecordingPermissionsAsync,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Recorder, Take } from '../recorder';
import type { AudioSession } from './audioSession';
import { toPermission } from './permission';

const nativeAudio = AudioModule;

/** Mono AAC. The low preset is AMR on Android, which transcribers refuse. */
const SPEECH: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

/** Each take has a recorder of its own: iOS restarts a kept one when the app comes back. */
async function startTake(session: AudioSession): Promise<Take> {
  await session.claim('recording');
  // The constructor takes the platform's options beside the common ones, as `useAudioRecorder` does.
  const recorder = new nativeAudio.AudioRecorder({
    ...SPEECH,
    ...(Platform.OS === 'ios' ? SPEECH.ios : SPEECH.android),
  });
  let closed: Promise<void> | undefined;
  const close = () => (closed ??= recorder.stop().finally(() => session.release('recording')));

  const take: Take = {
    level() {
      const { isRecording, metering } = recorder.getStatus();
      return isRecording ? (metering ?? null) : null;
    },
    async finish() {
      await close();
      return { uri: recorder.uri ?? '', name: 'speech.m4a', type: 'audio/mp4' };
    },
    discard: () =>
      close()
        .finally(() => {
          const { uri } = recorder;
          recorder.release();
          if (uri) new File(uri).delete();
        })
        .catch(() => undefined),
  };

  try {
    await recorder.prepareToRecordAsync(SPEECH);
    recorder.record();
    return take;
  } catch (error) {
    await take.discard();
    throw error;
  }
}

export function createPhoneRecorder(session: AudioSession): Recorder {
  return {
    permission: async () => toPermission(await getRecordingPermissionsAsync()),
    requestPermission: async () => toPermission(await requestRecordingPermissionsAsync()),
    start: () => startTake(session),
  };
}
