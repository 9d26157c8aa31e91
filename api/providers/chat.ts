import { createParser } from 'eventsource-parser';
import * as v from 'valibot';
import { Refusal } from '../refusal';
import { assistantPrompt, translationPrompt } from './prompts';
import type { Providers } from './providers';
import { type ModelHost, postToModel } from './requests';

/** Reasoning comes in fields beside this one, and is not for the pilgrim. */
const words = v.object({ content: v.nullish(v.string()) });

const streamEvent = v.object({
  choices: v.nullish(
    v.array(v.object({ delta: v.nullish(words), finish_reason: v.nullish(v.string()) })),
  ),
  error: v.optional(v.unknown()),
});

const completion = v.object({ choices: v.array(v.object({ message: words })) });

async function* eventsIn(body: AsyncIterable<Uint8Array>) {
  const decoder = new TextDecoder();
  const arrived: string[] = [];
  const parser = createParser({ onEvent: ({ data }) => arrived.push(data) });
  for await (const bytes of body) {
    parser.feed(decoder.decode(bytes, { stream: true }));
    yield* arrived.splice(0);
  }
}

export function chatProvider(host: ModelHost, model: string): Providers['chat'] {
  const complete = (chat: object, signal: AbortSignal) =>
    postToModel(host, '/chat/completions', { content: { model, ...chat }, signal });

  return {
    async *answer(question, signal) {
      const { body } = await complete(
        { messages: assistantPrompt(question), stream: true },
        signal,
      );
      let ending: string | null | undefined;
      for await (const data of eventsIn(body)) {
        if (data === '[DONE]') {
          ending ??= 'stop';
          continue;
        }
        const { choices, error } = v.parse(streamEvent, JSON.parse(data));
        if (error) break;
        ending = choices?.[0]?.finish_reason ?? ending;
        yield choices?.[0]?.delta?.content ?? '';
      }
      if (!ending) throw new Refusal('failed', "The provider's answer broke off.");
      if (ending === 'length') yield '…';
    },

    async translate(speech, signal) {
      const { body } = await complete({ messages: translationPrompt(speech) }, signal);
      return v.parse(completion, await body.json()).choices[0]?.message.content ?? '';
    },
  };
}
