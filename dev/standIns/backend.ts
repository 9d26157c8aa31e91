import type { Backend, Caller, Endpoint, Failure, Reply } from '../../services/backend';
import { watchedCall } from '../../services/http/watchedCall';
import { sampleAnswer } from '../samples/answer';
import { samplePlaces, sampleRoute } from '../samples/places';
import { SAMPLE_RATES } from '../samples/rates';
import { SAMPLE_SENTENCE } from '../samples/speech';
import { toneMp3 } from '../server/tone';
import { TEST_CODE } from '../testCode';
import type { World } from '../world';
import { standInClock } from './clock';

type PretendServer = {
  /** The guest codes that it accepts. */
  codes: string[];
  /** While set, every call fails in this way. */
  failure: Failure | null;
  delayMs: number;
  /** Every call that reached it, oldest first. */
  calls: { to: keyof Backend; request: unknown; code: string }[];
};

export function standInBackend(world: World) {
  const server: PretendServer = { codes: [TEST_CODE], failure: null, delayMs: 0, calls: [] };

  function endpoint<Request, Value>(
    to: keyof Backend,
    answer: (request: Request) => Reply<Value>,
  ): Endpoint<Request, Value> {
    return (request, { code, signal }) =>
      watchedCall<Value>(signal, async (watch) => {
        if (!world.getState().online) return { ok: false, failure: 'noConnection' };
        server.calls.push({ to, request, code });
        if (server.delayMs > 0) await new Promise((done) => setTimeout(done, server.delayMs));
        if (watch.signal.aborted) return { ok: false, failure: 'cancelled' };
        const failure = server.codes.includes(code) ? server.failure : 'codeRefused';
        return failure ? { ok: false, failure } : answer(request);
      });
  }

  const checkCode = endpoint('checkCode', () => ({
    ok: true,
    value: { validUntil: '2099-12-31' },
  }));

  const backend: Backend = {
    checkCode: (caller: Caller) => checkCode(null, caller),
    ask: endpoint('ask', ({ question, onDelta }) => {
      const pieces = sampleAnswer(question);
      pieces.forEach((piece) => onDelta(piece));
      return { ok: true, value: pieces.join('') };
    }),
    translate: endpoint('translate', ({ srcLang, tgtLang }) => ({
      ok: true,
      value: { srcText: SAMPLE_SENTENCE[srcLang], tgtText: SAMPLE_SENTENCE[tgtLang] },
    })),
    speak: endpoint('speak', () => ({ ok: true, value: toneMp3(1) })),
    rates: endpoint('rates', () => {
      const fetchedAt = new Date(standInClock(world).now()).toISOString();
      const publishedOn = fetchedAt.slice(0, 10);
      return { ok: true, value: { base: 'SAR', rates: SAMPLE_RATES, fetchedAt, publishedOn } };
    }),
    places: endpoint('places', ({ q }) => ({ ok: true, value: { places: samplePlaces(q) } })),
    route: endpoint('route', (request) => {
      const value = sampleRoute(request);
      return value ? { ok: true, value } : { ok: false, failure: 'noRoute' };
    }),
  };

  return { ...backend, server };
}
