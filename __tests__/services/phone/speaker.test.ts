import { createAudioSession } from '../../../services/phone/audioSession';
import { createPhoneSpeaker } from '../../../services/phone/speaker';
import { native, resetNative, settled } from '../../support/expoAudio';

jest.mock('expo-audio', () => jest.requireActual('../../support/expoAudio').expoAudio);
jest.mock('expo-file-system', () => jest.requireActual('../../support/expoAudio').expoFileSystem);

beforeEach(resetNative);

const FIRST = { source: { url: 'a.mp3' }, nextUrl: 'b.mp3', caption: { title: '1' } };
const SECOND = { source: { url: 'b.mp3' }, nextUrl: 'c.mp3', caption: { title: '2' } };

async function started(sound = FIRST) {
  const speaker = createPhoneSpeaker(createAudioSession());
  const events = [];
  speaker.start(sound, (event) => events.push(event));
  await settled();
  return { speaker, events, player: native.players[0] };
}

test('a sound with a caption is set up to play on in silent mode with the screen off', async () => {
  const { player } = await started();
  expect(native.mode).toMatchObject({
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
  expect(player).toMatchObject({ sounding: true, options: { keepAudioSessionActive: true } });
  expect(player.setActiveForLockScreen).toHaveBeenCalledWith(true, FIRST.caption);
});

test('the next verse keeps the player and its lock-screen controls, and one preload', async () => {
  const { speaker, player } = await started();
  speaker.start(SECOND, jest.fn());
  await settled();
  expect(native.players).toMatchObject([{ source: 'b.mp3', sounding: true }]);
  expect(player.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  expect(player.updateLockScreenMetadata).toHaveBeenCalledWith(SECOND.caption);
  expect([...native.preloaded]).toEqual(['c.mp3']);
});

test.each([
  [{ isLoaded: true, playing: true }, 'playing'],
  [{ isBuffering: true, playing: true }, 'loading'],
  [{ isLoaded: true, playing: false }, 'paused'],
  [{ isLoaded: true, didJustFinish: true }, 'finished'],
  [{ error: 'Source error' }, 'failed'],
])('the status %j is reported as %s', async (status, event) => {
  const { events, player } = await started();
  player.currentStatus = status;
  player.emit(status);
  expect(events).toEqual([event]);
});

test('a late pause from the sound before does not pause this one', async () => {
  const { events, player } = await started();
  player.emit({ isLoaded: true, playing: false });
  expect(events).toEqual(['loading']);
});

test.each(['pause', 'rest'])(
  '%s straight after starting keeps the sound from playing',
  async (call) => {
    const speaker = createPhoneSpeaker(createAudioSession());
    speaker.start(FIRST, jest.fn());
    speaker[call]();
    await settled();
    expect(native.players.filter((player) => player.sounding)).toEqual([]);
  },
);

test('resting lets go of everything, and the next sound still plays', async () => {
  const { speaker, player } = await started();
  speaker.rest();
  await settled();
  expect(player.release).toHaveBeenCalled();
  expect([native.active, native.preloaded.size]).toEqual([false, 0]);

  speaker.start({ source: { asset: 7 } }, jest.fn());
  await settled();
  expect(native.players[1]).toMatchObject({ source: 7, sounding: true });
});

test('speech plays from a file that is deleted afterwards', async () => {
  const { speaker, player } = await started({ source: { mp3: new Uint8Array(4) } });
  expect([...native.files]).toEqual([player.source]);
  speaker.rest();
  expect(native.files.size).toBe(0);
});
