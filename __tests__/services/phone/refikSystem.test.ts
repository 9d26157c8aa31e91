import { requireOptionalNativeModule } from 'expo';
import { phoneCountdown } from '../../../services/phone/countdown';
import { phoneExactAlarms } from '../../../services/phone/exactAlarms';
import { connectSqlite } from '../../../services/phone/sqlite';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/Documents/SQLite',
  openDatabaseAsync: async () => ({}),
}));

const WEEK = {
  title: 'Canlı geri sayım',
  city: 'Medine',
  entries: [{ from: 1802272380000, at: 1802279580000, prayer: 'Yatsı', clock: '20:13' }],
};

function installModule(functions) {
  requireOptionalNativeModule.mockImplementation((name) =>
    name === 'RefikSystem' ? functions : null,
  );
  return functions;
}

test('the week reaches the native module as JSON', async () => {
  const { showCountdown } = installModule({ showCountdown: jest.fn() });

  await phoneCountdown.show(WEEK);

  expect(JSON.parse(showCountdown.mock.calls[0][0])).toEqual(WEEK);
});

test('hiding waits for a slow showing, so the countdown cannot come back', async () => {
  const finished = [];
  installModule({
    showCountdown: () => new Promise(setImmediate).then(() => finished.push('shown')),
    hideCountdown: async () => finished.push('hidden'),
  });

  await Promise.all([phoneCountdown.show(WEEK), phoneCountdown.hide()]);

  expect(finished).toEqual(['shown', 'hidden']);
});

test.each([true, false])('the system decides whether the countdown is allowed: %s', (allowed) => {
  installModule({ isCountdownAllowed: () => allowed });

  expect(phoneCountdown.isAllowed()).toBe(allowed);
});

test('Android can withhold exact alarms', () => {
  installModule({ canScheduleExactAlarms: () => false });

  expect(phoneExactAlarms.areAllowed()).toBe(false);
});

test('asking for exact alarms opens Android’s page for them', async () => {
  const { openExactAlarmSettings } = installModule({ openExactAlarmSettings: jest.fn() });

  await phoneExactAlarms.openSettings();

  expect(openExactAlarmSettings).toHaveBeenCalledWith();
});

test('iOS has no call for exact alarms, and always allows them', () => {
  installModule({});

  expect(phoneExactAlarms.areAllowed()).toBe(true);
});

test('on iOS the database’s folder is kept out of iCloud', async () => {
  const { excludeFromBackup } = installModule({ excludeFromBackup: jest.fn() });

  await connectSqlite();

  expect(excludeFromBackup).toHaveBeenCalledWith('/Documents/SQLite');
});

describe('in a build without the module', () => {
  beforeEach(() => void installModule(null));

  test('the countdown is not offered', () => {
    expect(phoneCountdown.isAllowed()).toBe(false);
  });

  test('hiding the countdown is harmless', async () => {
    await expect(phoneCountdown.hide()).resolves.toBeUndefined();
  });

  test('exact alarms raise no fault that the pilgrim could not fix', () => {
    expect(phoneExactAlarms.areAllowed()).toBe(true);
  });

  test('the database opens', async () => {
    await expect(connectSqlite()).resolves.toHaveProperty('all');
  });
});
