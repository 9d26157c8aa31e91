import * as v from 'valibot';
import { Refusal } from '../refusal';
import { modelClient, type ModelHost } from './modelClient';
import { assistantPrompt, translationPrompt } from './prompts';
import type { Providers } from './providers';

/** Reasoning comes in fields beside this one, and is not for the pilgrim. */
const words = v.object({ content: v.nullish(v.string()) });

const streamEvent = v.object({
  choices: v.nullish(
    v.array(v.object({ delta: v.nullish(words), finish_reason: v.nullish(v.string()) })),
  ),
});

const completion = v.object({ choices: v.array(v.object({ message: words })) });

export function chatProvider(host: ModelHost, model: string): Providers['chat'] {
  const { completions } = modelClient(host).chat;

  return {
    async *answer(question, signal) {
      const messages = assistantPrompt(question);
      const events = await completions.create({ model, messages, stream: true }, { signal });
      let ending: string | null | undefined;
      for await (const event of events) {
        const choice = v.parse(streamEvent, event).choices?.[0];
        ending = choice?.finish_reason ?? ending;
        yield choice?.delta?.content ?? '';
      }
      // The library ends quietly when a stream is cut or aborted.
      if (!ending) throw new Refusal('failed', "The provider's answer broke off.");
      if (ending === 'length') yield '…';
    },

    async translate(speech, signal) {
      const messages = translationPrompt(speech);
      const reply = await completions.create({ model, messages }, { signal });
      return v.parse(completion, reply).choices[0]?.message.content ?? '';
    },
  };
}
