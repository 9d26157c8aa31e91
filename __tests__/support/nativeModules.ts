import { sampleOperator } from '../../dev/standIns/operator';

// The native side of the libraries, where their JavaScript finds it on a phone. Import this first.
Object.assign(globalThis.expo.modules, {
  ExponentConstants: { manifest: { scheme: 'refik', extra: { operator: sampleOperator } } },
  // jest-expo supplies this one, which a store build does not have.
  ExpoGo: false,
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ({ granted: true, status: 'granted' }),
  },
  ExpoNotificationPresenter: {
    getPresentedNotificationsAsync: jest.fn(async () => []),
    dismissNotificationAsync: jest.fn(),
  },
  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: async () => [],
    scheduleNotificationAsync: jest.fn(),
  },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null, removeListeners: jest.fn() },
  ExpoSplashScreen: { hide: jest.fn() },
  RefikSystem: {
    isCountdownAllowed: () => true,
    showCountdown: jest.fn(),
    hideCountdown: jest.fn(),
    excludeFromBackup: jest.fn(),
  },
});
