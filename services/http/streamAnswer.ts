import EventSource from 'react-native-sse';
import * as v from 'valibot';
import { answerDelta, END_OF_ANSWER } from '../../api/contract';
import { SECOND_MS } from '../../constants/time';
import type { Reply, StreamedQuestion } from '../backend';
import type { Connection } from './connection';
import { failedReply, readJson } from './replies';

const XHR_LOADING = 3;

/** Our server's reply begins with an event. One that does not is a page, such as a hotel's. */
const FIRST_EVENT_MS = 5 * SECOND_MS;

export function streamAnswer(
  { question, turns, onDelta }: StreamedQuestion,
  { url, headers, signal, onProgress }: Connection,
): Promise<Reply<string>> {
  const stream = new EventSource(url, {
    method: 'POST',
    headers: { ...headers, 'Content-Type': 'application/json' },
    body: JSON.stringify({ question, turns }),
    // Left alone, the library waits before it connects, and asks again after every response.
    timeoutBeforeConnection: 0,
    pollingInterval: 0,
    lineEndingCharacter: '\n',
  });
  let firstEventDue: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => {
    clearTimeout(firstEventDue);
    stream.close();
  });

  // The library says nothing when a stream ends early, so that case is left to the idle limit.
  return new Promise((resolve) => {
    let answer = '';

    stream.addEventListener('open', () => {
      firstEventDue = setTimeout(() => resolve(failedReply(null)), FIRST_EVENT_MS);
    });

    stream.addEventListener('message', ({ data }) => {
      clearTimeout(firstEventDue);
      const event = readJson(data ?? '');
      if (v.is(answerDelta, event)) {
        onProgress();
        answer += event.delta;
        if (event.delta) onDelta(event.delta);
      } else {
        resolve(data === END_OF_ANSWER ? { ok: true, value: answer } : failedReply(event));
      }
    });

    stream.addEventListener('error', (event) => {
      if (event.type !== 'error') resolve(failedReply(null));
      // A refusal is reported first while its body is still arriving, and again once it is whole.
      else if (event.xhrState !== XHR_LOADING) {
        resolve(failedReply(readJson(event.message), event.xhrStatus));
      }
    });
  });
}
