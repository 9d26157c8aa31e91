import {
  accessReply,
  placesReply,
  ratesReply,
  routeReply,
  translateReply,
} from '../../api/contract';
import type { Coordinates } from '../../utils/geo/coordinates';
import type { Backend, Caller, Endpoint, Reply } from '../backend';
import { type Connection, fetchJson, fetchSound } from './connection';
import { streamAnswer } from './streamAnswer';
import { watchedCall } from './watchedCall';

/** Five decimals are about a metre. */
function pointAsText({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)},${lon.toFixed(5)}`;
}

export function createHttpBackend(apiUrl: string): Backend {
  function connect<Value>(
    path: string,
    { code, signal }: Caller,
    call: (connection: Connection) => Promise<Reply<Value>>,
  ): Promise<Reply<Value>> {
    const url = apiUrl + path;
    const headers = { Authorization: `Bearer ${code}` };
    return watchedCall(signal, (watch) => call({ ...watch, url, headers }));
  }

  function endpoint<Request, Value>(
    path: string,
    call: (request: Request, connection: Connection) => Promise<Reply<Value>>,
  ): Endpoint<Request, Value> {
    return (request, caller) => connect(path, caller, (connection) => call(request, connection));
  }

  return {
    checkCode: (caller) =>
      connect('/access', caller, (connection) => fetchJson(connection, accessReply)),
    ask: endpoint('/assistant', streamAnswer),
    translate: endpoint('/translate', ({ audio, srcLang, tgtLang }, connection) => {
      const form = new FormData();
      form.append('srcLang', srcLang);
      form.append('tgtLang', tgtLang);
      // The types are a browser's. React Native's FormData also takes a file by its address.
      form.append('audio', audio as Blob);
      return fetchJson(connection, translateReply, { method: 'POST', data: form });
    }),
    speak: endpoint('/speak', (data, connection) =>
      fetchSound(connection, { method: 'POST', data }),
    ),
    rates: endpoint('/rates', (params, connection) =>
      fetchJson(connection, ratesReply, { params }),
    ),
    places: endpoint('/places', (params, connection) =>
      fetchJson(connection, placesReply, { params }),
    ),
    route: endpoint('/route', ({ from, to }, connection) =>
      fetchJson(connection, routeReply, {
        params: { from: pointAsText(from), to: pointAsText(to) },
      }),
    ),
  };
}
