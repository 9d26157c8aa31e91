import { LEVEL_STEP_MS } from '../../utils/translate/endOfSpeech';

/** In dBFS. */
export const QUIET = { noise: -60, voice: -24 };
export const CROWD = { noise: -30, voice: -16 };

function wavering(seconds, level, spread) {
  const length = Math.round((seconds * 1000) / LEVEL_STEP_MS);
  return Array.from({ length }, (_, step) => level + spread * Math.sin(step * 2.4));
}

export const pause = (seconds, { noise }) => wavering(seconds, noise, 3);
export const speech = (seconds, { voice }) => wavering(seconds, voice, 5);

/** With pauses of up to 1.2 s, and followed by 1.5 s of silence. */
export function twentySecondSentence(surroundings) {
  return [3, 0.6, 4, 1.2, 2.5, 0.9, 3.6, 1.2, 3, 1.5].flatMap((seconds, index) =>
    (index % 2 ? pause : speech)(seconds, surroundings),
  );
}
