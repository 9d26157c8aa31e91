import type { SpokenLanguage } from '../contract';
import { Refusal } from '../refusal';
import type { Providers } from './providers';
import { type ModelHost, postToModel } from './requests';

/** The protocol has no field for a language, so each has its own model and voice. */
export type Voices = Partial<Record<SpokenLanguage, { model: string; voice: string }>>;

const MP3 = /^audio\/(mpeg|mp3)\b/;

export function speechProvider(host: ModelHost, voices: Voices): Providers['speech'] {
  return async ({ text, lang }, signal) => {
    const voice = voices[lang];
    if (!voice) throw new Refusal('notSetUp', `SPEECH_VOICE_${lang.toUpperCase()} is not set.`);

    const content = { ...voice, input: text, response_format: 'mp3' };
    const { body, headers } = await postToModel(host, '/audio/speech', { content, signal });
    const sound = Buffer.from(await body.arrayBuffer());
    if (!MP3.test(String(headers['content-type'])) || sound.length === 0) {
      throw new Refusal('failed', "The provider's reply was not an MP3.");
    }
    return sound;
  };
}
