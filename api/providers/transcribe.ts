import { FormData } from 'undici';
import * as v from 'valibot';
import type { Providers } from './providers';
import { type ModelHost, postToModel } from './requests';

/** whisper.cpp answers 200 with no text when it cannot read a file, and that is not silence. */
const transcript = v.object({ text: v.string() });

export function transcribeProvider(host: ModelHost, model: string): Providers['transcribe'] {
  return async ({ audio, lang }, signal) => {
    const content = new FormData();
    content.set('file', new Blob([Buffer.from(audio)], { type: 'audio/mp4' }), 'speech.m4a');
    content.set('model', model);
    content.set('language', lang);
    const { body } = await postToModel(host, '/audio/transcriptions', { content, signal });
    return v.parse(transcript, await body.json()).text;
  };
}
