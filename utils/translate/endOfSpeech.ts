import { SECOND_MS } from '../../constants/time';

/** How often the microphone's level is read. */
export const LEVEL_STEP_MS = 100;

const steps = (seconds: number) => Math.round((seconds * SECOND_MS) / LEVEL_STEP_MS);

const CLOSING_SILENCE = steps(1.5);
const LONGEST_TURN = steps(60);
const LONGEST_WAIT = steps(30);
const SHORTEST_WORD = steps(0.3);
const BREATH = steps(0.5);
const NOISE_MEMORY = steps(12);

/** Over the noise, a turn takes a clear voice to begin, and only a faint one to go on. */
const CLEAR_VOICE_DB = 9;
const FAINT_VOICE_DB = 5;
/** In a silent room, breathing and rustling stay under this. */
const FAINTEST_SPEECH_DB = -50;
/** Only a mouth close to the phone gets over this. */
const CLOSE_VOICE_DB = -15;
/** No room is this quiet: a recorder gives this or less before it has a reading. */
const NO_READING_DB = -120;

type Hearing = {
  /** Whether anyone has spoken in the recording. */
  spoke: boolean;
  /** The speaker has been silent for long enough to have finished. */
  finished: boolean;
  /** The turn, or the wait for it, has reached its limit. */
  outOfTime: boolean;
};

function median(levels: number[]): number {
  return [...levels].sort((a, b) => a - b)[Math.floor(levels.length / 2)] ?? NO_READING_DB;
}

/** The surroundings are what is left in the quietest recent moment, such as a speaker's breath. */
function noiseLevel(levels: number[]): number {
  const recent = levels.slice(-NOISE_MEMORY);
  const moments = recent.slice(BREATH - 1).map((_, start) => recent.slice(start, start + BREATH));
  return Math.min(...moments.map(median));
}

/** Which readings are a voice. A clatter lasts one reading, and a syllable two or more. */
function voicedOver(readings: number[], threshold: number): boolean[] {
  const loud = readings.map((level) => level > Math.max(threshold, FAINTEST_SPEECH_DB));
  return loud.map((isLoud, step) => isLoud && (!!loud[step - 1] || (loud[step + 1] ?? true)));
}

function holdsWord(voiced: boolean[]): boolean {
  return voiced.filter(Boolean).length >= SHORTEST_WORD;
}

/** Judges a recording by its levels so far, in dBFS. Earlier ones are judged anew each time. */
export function hear(readings: number[]): Hearing {
  const noise = noiseLevel(readings.slice(readings.findIndex((level) => level > NO_READING_DB)));
  const clear = voicedOver(readings, noise + CLEAR_VOICE_DB);
  const faint = voicedOver(readings, noise + FAINT_VOICE_DB);

  const spoke = holdsWord(clear);
  const silent = !faint.slice(-CLOSING_SILENCE).includes(true);
  const limit = Math.min(clear.indexOf(true), LONGEST_WAIT) + LONGEST_TURN;
  return {
    spoke,
    finished: spoke && silent,
    outOfTime: spoke ? readings.length >= limit : silent && readings.length >= LONGEST_WAIT,
  };
}

/** A turn that is ended by hand may have no pause, so its quietest reading is taken as the noise. */
export function mayHoldSpeech(readings: number[]): boolean {
  const quietest = Math.min(...readings.filter((level) => level > NO_READING_DB));
  return holdsWord(voicedOver(readings, Math.min(quietest + CLEAR_VOICE_DB, CLOSE_VOICE_DB)));
}
