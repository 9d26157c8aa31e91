import { toRefusal } from '../refusal';

type Query = {
  params: Record<string, string>;
  signal: AbortSignal;
  /** The statuses whose body is worth reading. */
  statuses?: number[];
};

export async function getJson(url: string, query: Query): Promise<unknown> {
  const { params, signal, statuses = [200] } = query;
  const response = await fetch(`${url}?${new URLSearchParams(params).toString()}`, {
    // Nominatim turns away programs that do not name themselves.
    headers: { 'User-Agent': 'Refik-API', Accept: 'application/json' },
    signal,
  });
  const body = await response.text();
  if (!statuses.includes(response.status)) throw toRefusal(response);
  return JSON.parse(body);
}
