import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { createSerialQueue } from '../../utils/async/serialQueue';

type Use = 'playback' | 'recording';

export type AudioSession = {
  claim: (use: Use) => Promise<void>;
  /** Gives the sound back to other apps, unless the other use has claimed it since. */
  release: (use: Use) => void;
};

/** The one owner of the audio mode: setting it replaces every field, for player and recorder. */
export function createAudioSession(): AudioSession {
  const enqueue = createSerialQueue();
  let current: Use | null = null;

  return {
    claim: (use) =>
      enqueue(async () => {
        if (current === use) return;
        current = null;
        await setAudioModeAsync({
          allowsRecording: use === 'recording',
          allowsBackgroundRecording: false,
          interruptionMode: 'doNotMix',
          playsInSilentMode: true,
          shouldPlayInBackground: true,
          shouldRouteThroughEarpiece: false,
        });
        await setIsAudioActiveAsync(true);
        current = use;
      }),
    release: (use) =>
      void enqueue(async () => {
        if (current !== use) return;
        current = null;
        // iOS refuses while a sound is dying away. Other apps then only stay paused.
        await setIsAudioActiveAsync(false).catch(() => undefined);
      }),
  };
}
