import * as v from 'valibot';
import { LANGUAGES } from '../constants/languages';
import { isCalendarDay } from '../utils/time/calendarDay';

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

const spokenLanguage = v.picklist(SPOKEN_LANGUAGES);
export type SpokenLanguage = v.InferOutput<typeof spokenLanguage>;

const textUpTo = (limit: number) => v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(limit));

const numberFrom = (least: number, most = Number.MAX_VALUE) =>
  v.pipe(v.number(), v.minValue(least), v.maxValue(most));

const currencyCode = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/, 'Expected a code such as SAR'));

export const calendarDay = v.pipe(v.string(), v.check(isCalendarDay, 'Expected YYYY-MM-DD'));

const point = v.object({ lat: numberFrom(-90, 90), lon: numberFrom(-180, 180) });

const pointAsText = v.pipe(
  v.string(),
  v.regex(/^ *-?\d+(\.\d+)? *, *-?\d+(\.\d+)? *$/, 'Expected lat,lon'),
  v.transform((text) => {
    const [lat, lon] = text.split(',');
    return { lat: Number(lat), lon: Number(lon) };
  }),
  point,
);

/** The body of every refusal. It is how the app tells this server from a hotel's login page. */
export const refusalReply = v.object({
  error: v.picklist([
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
  message: v.string(),
});
export type RefusalReply = v.InferOutput<typeof refusalReply>;

export const accessReply = v.object({ validUntil: calendarDay });
export type AccessReply = v.InferOutput<typeof accessReply>;

const turn = v.object({ role: v.picklist(['user', 'assistant']), text: textUpTo(TURN_LIMIT) });
export type Turn = v.InferOutput<typeof turn>;

export const assistantRequest = v.object({
  question: textUpTo(QUESTION_LIMIT),
  turns: v.optional(v.pipe(v.array(turn), v.maxLength(TURNS_SENT)), []),
});
export type AssistantRequest = v.InferOutput<typeof assistantRequest>;

/** An empty delta only keeps the connection alive. */
export const answerDelta = v.object({ delta: v.string() });
/** A refusal ends the answer unfinished. */
export type AnswerEvent = v.InferOutput<typeof answerDelta> | RefusalReply;
export const END_OF_ANSWER = '[DONE]';

/** The fields of the form. The recording is its `audio` file. */
export const translateRequest = v.object({ srcLang: spokenLanguage, tgtLang: spokenLanguage });
export type TranslateRequest = v.InferOutput<typeof translateRequest>;

export const translateReply = v.object({ srcText: v.string(), tgtText: v.string() });
export type TranslateReply = v.InferOutput<typeof translateReply>;

export const speakRequest = v.object({ text: textUpTo(SPEECH_LIMIT), lang: spokenLanguage });
export type SpeakRequest = v.InferOutput<typeof speakRequest>;

export const ratesRequest = v.object({ base: v.optional(currencyCode, 'SAR') });
export type RatesRequest = v.InferOutput<typeof ratesRequest>;

export const ratesReply = v.pipe(
  v.object({
    base: currencyCode,
    rates: v.record(currencyCode, v.pipe(v.number(), v.finite(), v.gtValue(0))),
    fetchedAt: v.pipe(v.string(), v.isoTimestamp()),
    /** Central banks publish once a day, and not on their holidays. */
    publishedOn: calendarDay,
  }),
  v.check(({ rates }) => 'SAR' in rates && 'TRY' in rates, 'Expected SAR and TRY'),
);
export type RatesReply = v.InferOutput<typeof ratesReply>;

export const placesRequest = v.object({
  q: textUpTo(PLACE_QUERY_LIMIT),
  lang: v.optional(v.picklist(LANGUAGES), 'tr'),
});
export type PlacesRequest = v.InferOutput<typeof placesRequest>;

export const placesReply = v.object({
  places: v.array(v.object({ ...point.entries, name: v.string(), address: v.string() })),
});
export type PlacesReply = v.InferOutput<typeof placesReply>;
export type FoundPlace = PlacesReply['places'][number];

export const routeRequest = v.object({ from: pointAsText, to: pointAsText });
export type RouteRequest = v.InferOutput<typeof routeRequest>;

export const routeReply = v.object({
  points: v.pipe(v.array(point), v.minLength(2)),
  distanceM: numberFrom(0),
  durationS: numberFrom(0),
});
export type RouteReply = v.InferOutput<typeof routeReply>;
