import type { Backend, Reply } from '../services/backend';
import { createHttpBackend } from '../services/http/backend';
import { sampleOperator } from './standIns/operator';
import type { World } from './world';

/** The real client, talking to the dev server whenever the pretend phone has a connection. */
export function previewBackend(world: World): Backend {
  const client = createHttpBackend(sampleOperator.apiUrl);

  function whenOnline<Args extends unknown[], Value>(
    call: (...args: Args) => Promise<Reply<Value>>,
  ) {
    return async (...args: Args): Promise<Reply<Value>> =>
      world.getState().online ? call(...args) : { ok: false, failure: 'noConnection' };
  }

  return {
    checkCode: whenOnline(client.checkCode),
    ask: whenOnline(client.ask),
    translate: whenOnline(client.translate),
    speak: whenOnline(client.speak),
    rates: whenOnline(client.rates),
    places: whenOnline(client.places),
    route: whenOnline(client.route),
  };
}
