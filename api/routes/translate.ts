import type { RequestHandler } from 'express';
import { type TranslateReply, translateRequest } from '../contract';
import { readInput, Refusal } from '../refusal';
import { isSilence } from '../silence';
import { callProvider, providerFor, type RouteDeps } from './callProvider';

export function translateRoute(deps: RouteDeps): RequestHandler {
  return async (request, response) => {
    const languages = readInput(translateRequest, request.body);
    const audio = request.file?.buffer;
    if (!audio?.length) throw new Refusal('badInput', 'audio: Expected a recording');
    const transcribe = providerFor(deps, 'transcribe');
    const chat = providerFor(deps, 'chat');

    const reply = await callProvider<TranslateReply>({ ...deps, response }, async (signal) => {
      const srcText = (await transcribe({ audio, lang: languages.srcLang }, signal)).trim();
      if (isSilence(srcText)) throw new Refusal('noSpeech', 'The recording holds no speech.');
      const tgtText = (await chat.translate({ ...languages, text: srcText }, signal)).trim();
      if (!tgtText) throw new Refusal('failed', "The provider's translation was empty.");
      return { srcText, tgtText };
    });
    response.json(reply);
  };
}
