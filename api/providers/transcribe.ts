import { toFile } from 'openai';
import * as v from 'valibot';
import { modelClient, type ModelHost } from './modelClient';
import type { Providers } from './providers';

/** whisper.cpp answers 200 with no text when it cannot read a file, and that is not silence. */
const transcript = v.object({ text: v.string() });

export function transcribeProvider(host: ModelHost, model: string): Providers['transcribe'] {
  const { transcriptions } = modelClient(host).audio;

  return async ({ audio, lang }, signal) => {
    const file = await toFile(audio, 'speech.m4a', { type: 'audio/mp4' });
    const reply = await transcriptions.create({ file, model, language: lang }, { signal });
    return v.parse(transcript, reply).text;
  };
}
