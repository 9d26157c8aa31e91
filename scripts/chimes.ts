import { writeFileSync } from 'node:fs';
import { alertFileOf } from '../utils/media/madeMedia';
import { type Chime, SAMPLE_RATE, synthesise } from './chimes/synthesise';
import { wavFile } from './chimes/wav';

/** Low enough for older ears, and high enough for a phone's small speaker. */
const HERTZ = { D5: 587.33, E5: 659.26, G5: 783.99, A5: 880, B5: 987.77, D6: 1174.66 };

function phrase(gapSeconds: number, names: (keyof typeof HERTZ)[]): Chime['notes'] {
  return names.map((name, index) => ({ startSeconds: index * gapSeconds, hertz: HERTZ[name] }));
}

const SCORES: Record<string, Chime> = {
  chime_calm: { seconds: 3.2, ringSeconds: 0.7, notes: phrase(0.55, ['A5', 'E5', 'D5']) },
  chime_dawn: {
    seconds: 2.8,
    ringSeconds: 0.55,
    notes: phrase(0.26, ['D5', 'G5', 'A5', 'B5', 'D6']),
  },
  chime_drops: { seconds: 1.6, ringSeconds: 0.14, notes: phrase(0.24, ['D6', 'A5', 'D6', 'A5']) },
};

for (const [id, score] of Object.entries(SCORES)) {
  const file = `assets/sounds/${alertFileOf(id)}`;
  writeFileSync(file, wavFile(synthesise(score), SAMPLE_RATE));
  console.log(`Wrote ${file}`);
}
