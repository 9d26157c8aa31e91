import { setTimeout as pause } from 'node:timers/promises';
import type { Providers } from '../../api/providers/providers';
import { sampleAnswer } from '../samples/answer';
import { samplePlaces, sampleRoute } from '../samples/places';
import { SAMPLE_RATES } from '../samples/rates';
import { SAMPLE_SENTENCE } from '../samples/speech';
import { toneMp3 } from './tone';

export function standInProviders(msPerWord: number): Providers {
  return {
    chat: {
      async *answer({ question }, signal) {
        for (const word of sampleAnswer(question)) yield await pause(msPerWord, word, { signal });
      },
      translate: ({ tgtLang }) => Promise.resolve(SAMPLE_SENTENCE[tgtLang]),
    },
    transcribe: ({ lang }, signal) => pause(10 * msPerWord, SAMPLE_SENTENCE[lang], { signal }),
    speech: () => Promise.resolve(toneMp3(1.5)),
    places: ({ q }) => Promise.resolve(samplePlaces(q)),
    routes: (ends) => Promise.resolve(sampleRoute(ends)),
    rates: () =>
      Promise.resolve({ rates: SAMPLE_RATES, publishedOn: new Date().toISOString().slice(0, 10) }),
  };
}
