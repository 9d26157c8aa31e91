import fc from 'fast-check';
import { hear, LEVEL_STEP_MS, mayHoldSpeech } from '../../../utils/translate/endOfSpeech';
import { CROWD, pause, QUIET, speech, twentySecondSentence } from '../../support/speechLevels';

/** How and when a microphone that hears these levels would close. */
function closing(...parts) {
  const levels = parts.flat();
  for (let length = 1; length <= levels.length; length += 1) {
    const { spoke, finished, outOfTime } = hear(levels.slice(0, length));
    if (finished || outOfTime) return { spoke, seconds: (length * LEVEL_STEP_MS) / 1000 };
  }
  return null;
}

describe.each(Object.entries({ 'in quiet': QUIET, 'over a crowd': CROWD }))(
  '%s',
  (_name, around) => {
    test('a sentence ends 1.5 s after its last word, and not in its pauses', () => {
      expect(closing(twentySecondSentence(around))).toEqual({ spoke: true, seconds: 21.5 });
    });

    test('one short word is speech', () => {
      expect(closing(pause(2, around), speech(0.4, around), pause(2, around))).toEqual({
        spoke: true,
        seconds: 3.9,
      });
    });

    test('a clatter is not speech', () => {
      expect(closing(pause(2, around), [-5], pause(3, around))).toBeNull();
    });

    test('the wait for a speaker is given up after 30 s', () => {
      expect(closing(pause(31, around))).toEqual({ spoke: false, seconds: 30 });
    });

    test('a turn is capped 60 s after its first word', () => {
      const endless = Array(16).fill([...speech(4, around), ...pause(1, around)]);
      expect(closing(pause(10, around), ...endless)).toEqual({ spoke: true, seconds: 70 });
    });

    test('a held button sends a sentence that has no pause', () => {
      expect(mayHoldSpeech([...pause(0.1, around), ...speech(1, around)])).toBe(true);
    });

    test('a held button does not send the surroundings alone', () => {
      expect(mayHoldSpeech(pause(5, around))).toBe(false);
    });
  },
);

test('missing readings do not make a crowd sound like speech', () => {
  expect(closing(Array(6).fill(-160), pause(3, CROWD), [-160], pause(28, CROWD))).toEqual({
    spoke: false,
    seconds: 30,
  });
});

test('a turn still ends when the noise rises in the middle of it', () => {
  const bus = { noise: -36 };
  const { spoke, seconds } = closing(pause(1, QUIET), speech(4, QUIET), pause(30, bus));
  expect(spoke).toBe(true);
  expect(seconds).toBeLessThan(14);
});

test('no run of words and pauses under 1.5 s is cut short, at any loudness', () => {
  const tenths = (min, max) => fc.integer({ min, max }).map((count) => count / 10);
  const phrases = fc.array(fc.tuple(tenths(0, 14), tenths(5, 40)), { minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(phrases, fc.integer({ min: -58, max: -24 }), (lengths, noise) => {
      const around = { noise, voice: noise + 15 };
      const said = lengths.flatMap(([gap, words]) => [
        ...pause(gap, around),
        ...speech(words, around),
      ]);
      expect(closing(said, pause(2, around)).seconds).toBeCloseTo(said.length / 10 + 1.5);
    }),
    { seed: 8, numRuns: 40 },
  );
});
