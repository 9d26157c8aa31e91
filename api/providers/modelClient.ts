import { OpenAI } from 'openai';

export type ModelHost = { url: string; key?: string };

/** The library is a client of the open protocol here. It reaches only the host that it is given. */
export function modelClient({ url, key }: ModelHost): OpenAI {
  return new OpenAI({
    baseURL: url,
    // It insists on a key, which an operator's own server may not have.
    apiKey: key ?? 'none',
    defaultHeaders: key ? {} : { Authorization: null },
    organization: null,
    project: null,
    // The pilgrim decides whether to try again.
    maxRetries: 0,
    // It would log the text of an event that it cannot read.
    logLevel: 'off',
  });
}
