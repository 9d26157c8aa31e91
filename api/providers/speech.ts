import type { SpokenLanguage } from '../contract';
import { Refusal } from '../refusal';
import { modelClient, type ModelHost } from './modelClient';
import type { Providers } from './providers';

/** The protocol has no field for a language, so each has its own model and voice. */
export type Voices = Partial<Record<SpokenLanguage, { model: string; voice: string }>>;

const MP3 = /^audio\/(mpeg|mp3)\b/;

export function speechProvider(host: ModelHost, voices: Voices): Providers['speech'] {
  const { speech } = modelClient(host).audio;

  return async ({ text, lang }, signal) => {
    const voice = voices[lang];
    if (!voice) throw new Refusal('notSetUp', `SPEECH_VOICE_${lang.toUpperCase()} is not set.`);

    const reply = await speech.create(
      { ...voice, input: text, response_format: 'mp3' },
      { signal },
    );
    const sound = Buffer.from(await reply.arrayBuffer());
    if (!MP3.test(reply.headers.get('Content-Type') ?? '') || sound.length === 0) {
      throw new Refusal('failed', "The provider's reply was not an MP3.");
    }
    return sound;
  };
}
