import type {
  AssistantRequest,
  FoundPlace,
  PlacesRequest,
  RatesReply,
  RouteReply,
  RouteRequest,
  SpeakRequest,
  SpokenLanguage,
  TranslateRequest,
} from '../contract';

type Provider<Content, Result> = (content: Content, signal: AbortSignal) => Promise<Result>;

/** By the prefix of their settings. Each is handed the content, and never the request it came in. */
export type Providers = {
  chat: {
    /** Yields an empty piece for each sign of life that is not for the pilgrim to read. */
    answer: (question: AssistantRequest, signal: AbortSignal) => AsyncIterable<string>;
    translate: Provider<TranslateRequest & { text: string }, string>;
  };
  transcribe: Provider<{ audio: Uint8Array; lang: SpokenLanguage }, string>;
  /** Gives an MP3. */
  speech: Provider<SpeakRequest, Uint8Array>;
  places: Provider<PlacesRequest, FoundPlace[]>;
  /** Gives null where no walk joins the points. */
  routes: Provider<RouteRequest, RouteReply | null>;
  /** What one riyal buys. */
  rates: (signal: AbortSignal) => Promise<Pick<RatesReply, 'rates' | 'publishedOn'>>;
};
