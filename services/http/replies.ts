import * as v from 'valibot';
import { type RefusalReply, refusalReply } from '../../api/contract';
import type { Failure, Reply } from '../backend';

const FAILURES: Record<RefusalReply['error'], Failure> = {
  badInput: 'badInput',
  codeRefused: 'codeRefused',
  notFound: 'unavailable',
  tooLarge: 'badInput',
  noSpeech: 'noSpeech',
  noRoute: 'noRoute',
  busy: 'unavailable',
  failed: 'unavailable',
  notSetUp: 'unavailable',
  slow: 'slow',
};

/** What a reverse proxy answers while the API behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

export function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Explains a reply that is not the one asked for. A status alone never blames the guest code. */
export function failedReply(body: unknown, status = 0): Reply<never> {
  if (v.is(refusalReply, body)) return { ok: false, failure: FAILURES[body.error] };
  return { ok: false, failure: GATEWAY_STATUSES.includes(status) ? 'unavailable' : 'noConnection' };
}
