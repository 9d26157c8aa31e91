import * as Location from 'expo-location';
import { phoneLocation } from '../../../services/phone/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const standAt = (accuracy) =>
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 21.4, longitude: 39.8, accuracy },
  });

test.each([
  [{ granted: true, status: 'granted' }, 'granted'],
  [{ granted: false, status: 'undetermined', canAskAgain: true }, 'unasked'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
])('the answer %j means %s', async (answer, permission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(answer);
  expect(await phoneLocation.permission()).toBe(permission);
});

test('a fix carries its accuracy', async () => {
  standAt(12);
  expect(await phoneLocation.currentFix()).toEqual({ lat: 21.4, lon: 39.8, accuracyM: 12 });
});

test('a fix with no stated accuracy counts as rough', async () => {
  standAt(null);
  expect((await phoneLocation.currentFix()).accuracyM).toBeGreaterThan(1000);
});

test("a fix never opens Android's settings dialog", async () => {
  standAt(12);
  await phoneLocation.currentFix();
  expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});

test('a watch that is stopped before it has started is still removed', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });
  phoneLocation.watchFixes(() => {})();
  await new Promise(setImmediate);
  expect(remove).toHaveBeenCalled();
});
