import type {
  AccessReply,
  AssistantRequest,
  PlacesReply,
  PlacesRequest,
  RatesReply,
  RatesRequest,
  RouteReply,
  RouteRequest,
  SpeakRequest,
  TranslateReply,
  TranslateRequest,
} from '../api/contract';

/**
 * `codeRefused` comes only from our own server. Anything else that answers in its place, such as a
 * hotel's login page, is `noConnection`. `cancelled` means that the caller's signal was aborted.
 */
export type Failure =
  | 'codeRefused'
  | 'noConnection'
  | 'slow'
  | 'unavailable'
  | 'noSpeech'
  | 'noRoute'
  | 'badInput'
  | 'cancelled';

export type Reply<Value> = { ok: true; value: Value } | { ok: false; failure: Failure };

export type Caller = { code: string; signal?: AbortSignal };

/** A file as a form takes it: by its address on the phone, or as its bytes. */
export type AudioFile = { uri: string; name: string; type: string } | Blob;

export type StreamedQuestion = AssistantRequest & { onDelta: (text: string) => void };

export type Endpoint<Request, Value> = (request: Request, caller: Caller) => Promise<Reply<Value>>;

/** The operator's API. No call rejects: what went wrong is in its reply. */
export type Backend = {
  checkCode: (caller: Caller) => Promise<Reply<AccessReply>>;
  /** Succeeds only when the whole answer has come, and gives that answer. */
  ask: Endpoint<StreamedQuestion, string>;
  translate: Endpoint<TranslateRequest & { audio: AudioFile }, TranslateReply>;
  /** Gives the bytes of an MP3. */
  speak: Endpoint<SpeakRequest, Uint8Array>;
  rates: Endpoint<RatesRequest, RatesReply>;
  places: Endpoint<PlacesRequest, PlacesReply>;
  route: Endpoint<RouteRequest, RouteReply>;
};
