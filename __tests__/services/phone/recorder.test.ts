import { createAudioSession } from '../../../services/phone/audioSession';
import { createPhoneRecorder } from '../../../services/phone/recorder';
import { createPhoneSpeaker } from '../../../services/phone/speaker';
import { native, resetNative, settled } from '../../support/expoAudio';

jest.mock('expo-audio', () => jest.requireActual('../../support/expoAudio').expoAudio);
jest.mock('expo-file-system', () => jest.requireActual('../../support/expoAudio').expoFileSystem);

beforeEach(resetNative);

const startTake = () => createPhoneRecorder(createAudioSession()).start();

test('a take is metered mono AAC, which a form can upload', async () => {
  const take = await startTake();
  expect(take.level()).toBe(-20);
  expect(native.recorders[0].options).toMatchObject({
    outputFormat: 'aac ',
    numberOfChannels: 1,
    sampleRate: 44_100,
    bitRate: 64_000,
  });
  expect(await take.finish()).toEqual({
    uri: [...native.files][0],
    name: 'speech.m4a',
    type: 'audio/mp4',
  });
});

test('discarding closes the microphone, deletes the file and releases the recorder', async () => {
  await (await startTake()).discard();
  expect([native.recorders[0].isRecording, native.files.size]).toEqual([false, 0]);
  expect(native.recorders[0].release).toHaveBeenCalled();
});

test('a take that the system has paused gives no level', async () => {
  const take = await startTake();
  native.recorders[0].isRecording = false;
  expect(take.level()).toBeNull();
});

test('a microphone that will not start leaves no prepared recorder behind', async () => {
  native.inCall = true;
  await expect(startTake()).rejects.toThrow('Recording is disabled');
  expect(native.recorders[0].release).toHaveBeenCalled();
  expect(native.files.size).toBe(0);
});

test('a take that closes late does not switch off the sound that replaced it', async () => {
  const session = createAudioSession();
  const take = await createPhoneRecorder(session).start();
  createPhoneSpeaker(session).start({ source: { asset: 1 } }, jest.fn());
  await take.discard();
  await settled();
  expect(native).toMatchObject({ active: true, mode: { allowsRecording: false } });
});
