import { FormData, request } from 'undici';
import { Refusal } from '../refusal';

export type ModelHost = { url: string; key?: string };

type Call = {
  signal: AbortSignal;
  headers: Record<string, string | undefined>;
  body?: string | FormData;
  /** The statuses whose body is worth reading. */
  statuses?: number[];
};

/** Not `fetch`, which takes twice the CPU time to open an answer's stream. */
async function send(url: string, { statuses = [200], headers, ...call }: Call) {
  const response = await request(url, {
    ...call,
    method: call.body ? 'POST' : 'GET',
    // Nominatim turns away programs that do not name themselves.
    headers: { 'User-Agent': 'Refik-API', ...headers },
  });
  if (statuses.includes(response.statusCode)) return response;
  await response.body.dump();
  throw new Refusal('failed', `The provider answered ${response.statusCode}.`);
}

export async function getJson(
  url: string,
  { params, ...call }: Pick<Call, 'signal' | 'statuses'> & { params: Record<string, string> },
): Promise<unknown> {
  const address = `${url}?${new URLSearchParams(params).toString()}`;
  const { body } = await send(address, { ...call, headers: { Accept: 'application/json' } });
  return body.json();
}

/** The content is a form, or else is sent as JSON. */
export function postToModel(
  { url, key }: ModelHost,
  path: string,
  { content, signal }: { content: object; signal: AbortSignal },
) {
  const isForm = content instanceof FormData;
  return send(url + path, {
    signal,
    body: isForm ? content : JSON.stringify(content),
    headers: {
      Authorization: key && `Bearer ${key}`,
      'Content-Type': isForm ? undefined : 'application/json',
    },
  });
}
