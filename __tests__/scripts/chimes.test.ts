import { SAMPLE_RATE, synthesise } from '../../scripts/chimes/synthesise';
import { wavFile } from '../../scripts/chimes/wav';

const note = (hertz) => ({ startSeconds: 0, hertz });
const chime = (...notes) => synthesise({ seconds: 1, ringSeconds: 2, notes });

test('a note sounds at its pitch', () => {
  const samples = chime(note(880));
  const cycles = samples.filter((sample, index) => sample > 0 && samples[index - 1] <= 0);

  expect(cycles).toHaveLength(880);
});

test('notes that are struck together do not clip', () => {
  const samples = chime(note(587), note(784), note(880));

  expect(Math.max(...samples.map(Math.abs))).toBeLessThan(1);
});

test('a chime that is still ringing fades out without a click', () => {
  const lastMillisecond = chime(note(880)).slice(-SAMPLE_RATE / 1000);

  expect(Math.max(...lastMillisecond.map(Math.abs))).toBeLessThan(0.005);
});

test('samples are written as mono 16-bit WAV', () => {
  const riff = '52494646 28000000 57415645';
  const format = '666d7420 10000000 0100 0100 803e0000 007d0000 0200 1000';
  const data = '64617461 04000000 ff7f 0180';

  expect(wavFile([1, -1], 16_000).toString('hex')).toBe((riff + format + data).replaceAll(' ', ''));
});
