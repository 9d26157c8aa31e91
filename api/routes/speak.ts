import type { RequestHandler } from 'express';
import { speakRequest } from '../contract';
import { readInput } from '../refusal';
import { callProvider, providerFor, type RouteDeps } from './callProvider';

export function speakRoute(deps: RouteDeps): RequestHandler {
  return async (request, response) => {
    const words = readInput(speakRequest, request.body);
    const speak = providerFor(deps, 'speech');
    const sound = await callProvider({ ...deps, response }, (signal) => speak(words, signal));
    response.type('audio/mpeg').send(sound);
  };
}
