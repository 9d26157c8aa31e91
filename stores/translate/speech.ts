import type { Audio } from '../../services/audio';
import type { Failure } from '../../services/backend';
import type { Utterance } from '../../utils/translate/translation';
import type { GuestBackend } from '../online/guestBackend';

export type SpeechFault = Failure | 'playback';

const FAULTS = {
  finished: null,
  failed: 'playback',
  replaced: 'cancelled',
  stopped: 'cancelled',
} as const;

/** Gives a function that reads a translation aloud, and resolves when it has been heard. */
export function createSpeech(audio: Audio, backend: GuestBackend) {
  /** "Once more, please" should cost no data. */
  let latest: { id: string; mp3: Uint8Array } | undefined;

  return async (
    { id, tgtText, tgtLang }: Utterance,
    signal: AbortSignal,
  ): Promise<SpeechFault | null> => {
    if (latest?.id !== id) {
      const reply = await backend.speak({ text: tgtText, lang: tgtLang }, signal);
      if (!reply.ok) return reply.failure;
      latest = { id, mp3: reply.value };
    }
    if (signal.aborted) return 'cancelled';

    const source = { mp3: latest.mp3 };
    return new Promise((resolve) => {
      const { stop } = audio.play({ source }, { onEnd: (end) => resolve(FAULTS[end]) });
      signal.addEventListener('abort', stop);
    });
  };
}
