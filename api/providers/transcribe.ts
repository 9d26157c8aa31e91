import { toFile } from 'openai';
import * as z from 'zod/mini';
import { modelClient, type ModelHost } from './modelClient';
import type { Providers } from './providers';

/** whisper.cpp answers 200 with no text when it cannot read a file, and that is not silence. */
const transcript = z.object({ text: z.string() });

export function transcribeProvider(host: ModelHost, model: string): Providers['transcribe'] {
  const { transcriptions } = modelClient(host).audio;

  return async ({ audio, lang }, signal) => {
    const file = await toFile(audio, 'speech.m4a', { type: 'audio/mp4' });
    const reply = await transcriptions.create({ file, model, language: lang }, { signal });
    return transcript.parse(reply).text;
  };
}
