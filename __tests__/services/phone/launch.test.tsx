import '../../support/nativeModules';
import { fireEvent, screen } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';
import { CHIMES } from '../../../services/chimes';
import { createPhoneServices } from '../../../services/phone';
import { launch, restart } from '../../support/app';
import { createDisk } from '../../support/disk';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-audio', () => jest.requireActual('../../support/expoAudio').expoAudio);
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'tr' }],
  getCalendars: () => [{ timeZone: 'Europe/Istanbul' }],
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: async () => ({
    coords: { latitude: 41.01, longitude: 28.98, accuracy: 20 },
  }),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('react-native-maps', () => ({}));

const NOW = Date.parse('2027-02-02T10:00:00+03:00');
const MEDIA = { chimes: CHIMES, adhans: [], photos: [] };

const native = globalThis.expo.modules;
const launchPhone = () => launch({ services: createPhoneServices(MEDIA) });

beforeAll(async () => {
  const { exec, run, all } = await (await createDisk()).connect();
  openDatabaseAsync.mockResolvedValue({ execAsync: exec, runAsync: run, getAllAsync: all });
  AppState.currentState = 'active';
  jest.useFakeTimers({ now: NOW });
});

test('the splash gives way to Home, with the times of where the phone is', async () => {
  await launchPhone();
  fireEvent(screen.root, 'layout');
  expect(native.ExpoSplashScreen.hide).toHaveBeenCalled();
  expect(screen.getByLabelText(/^Öğle 13:23/)).toBeVisible();
});

test("the next prayer's alert reaches the system with its sound and its time in UTC", async () => {
  await launchPhone();
  expect(native.ExpoNotificationScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    '2027-02-02-dhuhr',
    expect.objectContaining({ sound: 'chime_calm.wav' }),
    expect.objectContaining({ type: 'calendar', month: 2, day: 2, hour: 10, minute: 23 }),
  );
});

test("yesterday's alert is taken off the screen, to leave room for new ones", async () => {
  const { getPresentedNotificationsAsync, dismissNotificationAsync } =
    native.ExpoNotificationPresenter;
  const data = { at: Date.parse('2027-02-01T19:50:00+03:00') };
  getPresentedNotificationsAsync.mockResolvedValueOnce([
    { request: { identifier: '2027-02-01-isha', content: { data } } },
  ]);
  await launchPhone();
  expect(dismissNotificationAsync).toHaveBeenCalledWith('2027-02-01-isha');
});

test('starting again in the same process opens no second handle on the database', async () => {
  await restart(await launchPhone());
  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});
