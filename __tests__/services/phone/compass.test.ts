import { watchHeadingAsync } from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { phoneCompass } from '../../../services/phone/compass';

jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));
jest.mock('expo-sensors', () => {
  function sensor() {
    const listeners = new Set();
    return {
      listeners,
      emit: (measurement) => listeners.forEach((listener) => listener(measurement)),
      isAvailableAsync: jest.fn(async () => true),
      setUpdateInterval: jest.fn(),
      addListener(listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
    };
  }
  return { Accelerometer: sensor(), Magnetometer: sensor() };
});

const FIELD = { x: 1, y: 25, z: -40 };
const GRAVITY = { x: 0, y: 0, z: -1 };
const settle = () => new Promise(setImmediate);

afterEach(() => {
  watchHeadingAsync.mockReset();
  Platform.OS = 'ios';
});

test('a phone with both sensors has a compass', async () => {
  expect(await phoneCompass.isPresent()).toBe(true);
});

test('a phone with no magnetometer has none', async () => {
  Magnetometer.isAvailableAsync.mockResolvedValueOnce(false);
  expect(await phoneCompass.isPresent()).toBe(false);
});

test('each field is paired with the latest gravity, and timed in milliseconds', () => {
  const samples = [];
  const stop = phoneCompass.watchSamples((sample) => samples.push(sample));
  Magnetometer.emit({ ...FIELD, timestamp: 12 });
  Accelerometer.emit({ ...GRAVITY, timestamp: 12.25 });
  Magnetometer.emit({ ...FIELD, timestamp: 12.5 });
  stop();
  expect(samples).toEqual([{ field: FIELD, acceleration: GRAVITY, atMs: 12_500 }]);
});

test('stopping lets go of both sensors', () => {
  phoneCompass.watchSamples(jest.fn())();
  expect([...Magnetometer.listeners, ...Accelerometer.listeners]).toEqual([]);
});

test("only iOS's best grade means 20° or better", () => {
  const errors = [];
  watchHeadingAsync.mockImplementation(async (listener) => {
    [3, 2, 1, 0].forEach((accuracy) => listener({ accuracy }));
  });
  phoneCompass.watchSystemError((degrees) => errors.push(degrees));
  expect(errors).toEqual([20, 35, 50, 180]);
});

test("Android's grade is not asked for", () => {
  Platform.OS = 'android';
  phoneCompass.watchSystemError(jest.fn())();
  expect(watchHeadingAsync).not.toHaveBeenCalled();
});

test('a watch that is stopped before it has started is still removed', async () => {
  const remove = jest.fn();
  watchHeadingAsync.mockResolvedValue({ remove });
  phoneCompass.watchSystemError(jest.fn())();
  await settle();
  expect(remove).toHaveBeenCalledTimes(1);
});

test('with location services off there is no verdict, and no error', async () => {
  const onError = jest.fn();
  watchHeadingAsync.mockRejectedValue(new Error('Location services are disabled'));
  phoneCompass.watchSystemError(onError)();
  await settle();
  expect(onError).not.toHaveBeenCalled();
});
