export const SAMPLE_RATE = 16_000;

const ATTACK_SECONDS = 0.012;
const FADE_SECONDS = 0.4;
const PEAK = 0.85;

/** A soft mallet on a bar: the overtones are quiet, and die before the note does. */
const OVERTONES = [
  { ratio: 1, gain: 1 },
  { ratio: 2, gain: 0.25 },
  { ratio: 4, gain: 0.08 },
];

type Note = { startSeconds: number; hertz: number };

/** `ringSeconds` is how long a note takes to fall to about a third of its strength. */
export type Chime = { seconds: number; ringSeconds: number; notes: Note[] };

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function strike(hertz: number, age: number, ringSeconds: number): number {
  if (age < 0) return 0;
  const tones = OVERTONES.map(
    ({ ratio, gain }) =>
      gain * Math.exp((-age * ratio) / ringSeconds) * Math.sin(2 * Math.PI * hertz * ratio * age),
  );
  return Math.min(1, age / ATTACK_SECONDS) * sum(tones);
}

/** Samples between -1 and 1. They begin and end at zero, so that the sound does not click. */
export function synthesise({ seconds, ringSeconds, notes }: Chime): number[] {
  const samples = Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const strikes = notes.map((note) => strike(note.hertz, time - note.startSeconds, ringSeconds));
    return sum(strikes) * Math.min(1, (seconds - time) / FADE_SECONDS);
  });
  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * PEAK) / loudest);
}
