import axios, { type AxiosRequestConfig } from 'axios';
import * as v from 'valibot';
import type { Reply } from '../backend';
import { failedReply, readJson } from './replies';
import type { Watch } from './watchedCall';

/** One call to one route. */
export type Connection = Watch & { url: string; headers: Record<string, string> };

function send<Body>({ onProgress, ...connection }: Connection, request: AxiosRequestConfig) {
  return axios.request<Body>({
    ...connection,
    ...request,
    onUploadProgress: onProgress,
    onDownloadProgress: onProgress,
    validateStatus: null,
    // React Native keeps and sends cookies unless told not to, and a cookie is an identifier.
    withCredentials: false,
  });
}

export async function fetchJson<Value>(
  connection: Connection,
  shape: v.GenericSchema<unknown, Value>,
  request: AxiosRequestConfig = {},
): Promise<Reply<Value>> {
  const { data, status } = await send<unknown>(connection, request);
  const reply = v.safeParse(shape, data);
  return reply.success ? { ok: true, value: reply.output } : failedReply(data, status);
}

export async function fetchSound(
  connection: Connection,
  request: AxiosRequestConfig,
): Promise<Reply<Uint8Array>> {
  const response = await send<ArrayBuffer>(connection, { ...request, responseType: 'arraybuffer' });
  const bytes = new Uint8Array(response.data);
  if (response.headers['content-type'] === 'audio/mpeg') return { ok: true, value: bytes };
  return failedReply(readJson(new TextDecoder().decode(bytes)), response.status);
}
