import type { RequestHandler, Response } from 'express';
import { type AnswerEvent, assistantRequest, END_OF_ANSWER } from '../contract';
import { readInput, Refusal, toRefusal } from '../refusal';
import { callProvider, providerFor, type RouteDeps } from './callProvider';

/** As much as a note holds. A model that says more is repeating itself, at the operator's cost. */
const ANSWER_LIMIT = 10_000;

/** The stream opens with its first event, so that a fault before then has a status of its own. */
function send(response: Response, event: AnswerEvent | typeof END_OF_ANSWER): void {
  if (!response.headersSent) {
    response.writeHead(200, {
      'Content-Type': 'text/event-stream; charset=utf-8',
      // Without this, nginx holds the words back until its buffer is full.
      'X-Accel-Buffering': 'no',
    });
  }
  response.write(`data: ${event === END_OF_ANSWER ? event : JSON.stringify(event)}\n\n`);
}

async function relay(deltas: AsyncIterable<string>, response: Response, onProgress: () => void) {
  let length = 0;
  for await (const piece of deltas) {
    onProgress();
    const delta = length === 0 ? piece.trimStart() : piece;
    length += delta.length;
    if (length > ANSWER_LIMIT) throw new Refusal('failed', "The provider's answer did not end.");
    if (delta) send(response, { delta });
  }
  if (length === 0) throw new Refusal('failed', "The provider's answer was empty.");
}

export function assistantRoute(deps: RouteDeps): RequestHandler {
  return async (request, response) => {
    const question = readInput(assistantRequest, request.body);
    const chat = providerFor(deps, 'chat');
    // A model can reason for longer than the app would wait in silence.
    const heartbeat = setInterval(() => send(response, { delta: '' }), deps.patienceMs / 4);

    try {
      await callProvider({ ...deps, response }, (signal, onProgress) =>
        relay(chat.answer(question, signal), response, onProgress),
      );
      send(response, END_OF_ANSWER);
    } catch (error) {
      if (!response.headersSent) throw error;
      const { reply } = toRefusal(error);
      response.locals.fault = reply.message;
      send(response, reply);
    } finally {
      clearInterval(heartbeat);
    }
    response.end();
  };
}
