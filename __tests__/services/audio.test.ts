import { standInAudio } from '../../dev/standIns/audio';
import { createWorld } from '../../dev/world';

const STREAM = { source: { url: 'https://example.com/1.mp3' } };
const CHIME = { source: { asset: 1 } };

function playing(knobs = {}) {
  jest.useFakeTimers();
  const audio = standInAudio(createWorld(knobs));
  const ends = [];
  return { audio, ends, playback: audio.play(STREAM, { onEnd: (end) => ends.push(end) }) };
}

test('a sound learns that it was replaced, and can no longer stop the new one', () => {
  const { audio, ends, playback } = playing();
  audio.play(CHIME, { onEnd: jest.fn() });
  playback.stop();
  expect(ends).toEqual(['replaced']);
  expect(audio.sounding()).toBe(CHIME);
});

test('a stream that loads for 20 s has failed', async () => {
  const { ends } = playing({ online: false });
  await jest.advanceTimersByTimeAsync(20_000);
  expect(ends).toEqual(['failed']);
});

test('a paused stream may load for as long as it likes', async () => {
  const { audio, ends, playback } = playing({ online: false });
  playback.pause();
  audio.report('loading');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(ends).toEqual([]);
});

test('a hush silences the sound', () => {
  const { audio, ends } = playing();
  audio.hush(jest.fn());
  expect([ends, audio.sounding()]).toEqual([['replaced'], null]);
});

test('a hush learns of the next sound', () => {
  const { audio } = playing();
  const onReplaced = jest.fn();
  audio.hush(onReplaced);
  audio.play(CHIME, { onEnd: jest.fn() });
  expect(onReplaced).toHaveBeenCalledTimes(1);
});
