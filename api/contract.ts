import * as z from 'zod/mini';
import { LANGUAGES } from '../constants/languages';

export const QUESTION_LIMIT = 1000;
export const TURNS_SENT = 10;
export const TURN_LIMIT = 4000;
export const AUDIO_LIMIT_BYTES = 5 * 1024 * 1024;
export const PLACE_QUERY_LIMIT = 200;

/** How long either side waits with nothing arriving. */
export const PATIENCE_MS = 20_000;

/** The most that the speech protocol reads aloud at once. */
const SPEECH_LIMIT = 4096;

export const SPOKEN_LANGUAGES = ['tr', 'ar', 'en', 'ur', 'id', 'fa', 'fr', 'de'] as const;

const spokenLanguage = z.enum(SPOKEN_LANGUAGES);
export type SpokenLanguage = z.infer<typeof spokenLanguage>;

const textUpTo = (limit: number) => z.string().check(z.trim(), z.minLength(1), z.maxLength(limit));

const currencyCode = z.string().check(z.regex(/^[A-Z]{3}$/, 'Expected a code such as SAR'));

const point = z.object({
  lat: z.number().check(z.gte(-90), z.lte(90)),
  lon: z.number().check(z.gte(-180), z.lte(180)),
});

const pointAsText = z.pipe(
  z.pipe(
    z.string().check(z.regex(/^ *-?\d+(\.\d+)? *, *-?\d+(\.\d+)? *$/, 'Expected lat,lon')),
    z.transform((text) => {
      const [lat, lon] = text.split(',');
      return { lat: Number(lat), lon: Number(lon) };
    }),
  ),
  point,
);

/** The body of every refusal. It is how the app tells this server from a hotel's login page. */
export const refusalReply = z.object({
  error: z.enum([
    'badInput',
    'codeRefused',
    'notFound',
    'tooLarge',
    'noSpeech',
    'noRoute',
    'busy',
    'failed',
    'notSetUp',
    'slow',
  ]),
  message: z.string(),
});
export type RefusalReply = z.infer<typeof refusalReply>;

export const accessReply = z.object({ validUntil: z.iso.date() });
export type AccessReply = z.infer<typeof accessReply>;

const turn = z.object({ role: z.enum(['user', 'assistant']), text: textUpTo(TURN_LIMIT) });
export type Turn = z.infer<typeof turn>;

export const assistantRequest = z.object({
  question: textUpTo(QUESTION_LIMIT),
  turns: z._default(z.array(turn).check(z.maxLength(TURNS_SENT)), []),
});
export type AssistantRequest = z.infer<typeof assistantRequest>;

/** An empty delta only keeps the connection alive. A refusal ends the answer unfinished. */
export const answerEvent = z.union([z.object({ delta: z.string() }), refusalReply]);
export type AnswerEvent = z.infer<typeof answerEvent>;
export const END_OF_ANSWER = '[DONE]';

/** The fields of the form. The recording is its `audio` file. */
export const translateRequest = z.object({ srcLang: spokenLanguage, tgtLang: spokenLanguage });
export type TranslateRequest = z.infer<typeof translateRequest>;

export const translateReply = z.object({ srcText: z.string(), tgtText: z.string() });
export type TranslateReply = z.infer<typeof translateReply>;

export const speakRequest = z.object({ text: textUpTo(SPEECH_LIMIT), lang: spokenLanguage });
export type SpeakRequest = z.infer<typeof speakRequest>;

export const ratesRequest = z.object({ base: z._default(currencyCode, 'SAR') });
export type RatesRequest = z.infer<typeof ratesRequest>;

export const ratesReply = z
  .object({
    base: currencyCode,
    rates: z.record(currencyCode, z.number().check(z.positive())),
    fetchedAt: z.iso.datetime(),
    /** Central banks publish once a day, and not on their holidays. */
    publishedOn: z.iso.date(),
  })
  .check(z.refine(({ rates }) => 'SAR' in rates && 'TRY' in rates, 'Expected SAR and TRY'));
export type RatesReply = z.infer<typeof ratesReply>;

export const placesRequest = z.object({
  q: textUpTo(PLACE_QUERY_LIMIT),
  lang: z._default(z.enum(LANGUAGES), 'tr'),
});
export type PlacesRequest = z.infer<typeof placesRequest>;

export const placesReply = z.object({
  places: z.array(z.extend(point, { name: z.string(), address: z.string() })),
});
export type PlacesReply = z.infer<typeof placesReply>;
export type FoundPlace = PlacesReply['places'][number];

export const routeRequest = z.object({ from: pointAsText, to: pointAsText });
export type RouteRequest = z.infer<typeof routeRequest>;

export const routeReply = z.object({
  points: z.array(point).check(z.minLength(2)),
  distanceM: z.number().check(z.nonnegative()),
  durationS: z.number().check(z.nonnegative()),
});
export type RouteReply = z.infer<typeof routeReply>;
