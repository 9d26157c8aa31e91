import { sendIntent } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPhoneNotifications } from '../../../services/phone/notifications';
import { PHONE_TONE, SILENCE } from '../../../utils/alerts/sounds';
import { SAMPLE_ADHANS } from '../../support/media';

jest.mock('expo-linking', () => ({ sendIntent: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const { HIGH, LOW, NONE } = Notifications.AndroidImportance;
const [ADHAN] = SAMPLE_ADHANS;
const AT = Date.parse('2027-01-01T02:15:00+03:00');
const ALERT = { id: '2027-01-01-imsak', at: AT, title: 'Title', body: 'Body', sound: ADHAN };

afterEach(() => jest.resetAllMocks());

function serviceOn(system) {
  jest.replaceProperty(Platform, 'OS', system);
  return createPhoneNotifications();
}

async function requestOn(system, change = {}) {
  await serviceOn(system).schedule({ ...ALERT, ...change });
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

describe.each(['ios', 'android'])('on %s', (system) => {
  test('an alert goes in under its own id, with its words', async () => {
    expect(await requestOn(system)).toMatchObject({
      identifier: ALERT.id,
      content: { title: 'Title', body: 'Body' },
    });
  });

  test.each([
    ['an adhan', 'adhan_mecca.wav', ADHAN],
    ["the phone's tone", true, PHONE_TONE],
    ['silence', false, SILENCE],
  ])('%s is asked for as %p', async (_name, expected, sound) => {
    expect((await requestOn(system, { sound })).content.sound).toBe(expected);
  });

  test('a pending alert is read back with its instant', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([await requestOn(system)]);
    expect(await serviceOn(system).pending()).toMatchObject([{ id: ALERT.id, at: AT }]);
  });

  test('an alert is cancelled by its id', async () => {
    await serviceOn(system).cancel(ALERT.id);
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(ALERT.id);
  });

  test('an old alert is dismissed, while a fresh one and the countdown stay', async () => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([
      { request: await requestOn(system, { id: 'old', at: AT - 1 }) },
      { request: await requestOn(system) },
      { request: { identifier: 'countdown', content: { data: {} } } },
    ]);
    await serviceOn(system).dismissBefore(AT);
    expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['old']]);
  });

  test('an alert shows and sounds while the app is open', async () => {
    serviceOn(system);
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });

  test('the tap that launched the app is reported and then forgotten', async () => {
    const listener = jest.fn();
    const request = await requestOn(system);
    Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
    serviceOn(system).onTap(listener);
    expect(listener).toHaveBeenCalledWith({ id: ALERT.id, at: AT, soundId: ADHAN.id });
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('a later tap is reported', async () => {
    const listener = jest.fn();
    serviceOn(system).onTap(listener);
    const [respond] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    respond({ notification: { request: await requestOn(system) } });
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['an iPhone that was never asked', 'unasked', ['undetermined', false, true]],
  ['an Android 13 that was never asked', 'denied', ['denied', false, true]],
  ['a phone that will not ask again', 'blocked', ['denied', false, false]],
  ['an Android with the permission but the switch off', 'blocked', ['denied', true, true]],
  ['a phone that has agreed', 'granted', ['granted', true, true]],
])('the permission of %s is %s', async (_phone, expected, [status, granted, canAskAgain]) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });
  Notifications.requestPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });
  const service = createPhoneNotifications();
  expect([await service.permission(), await service.requestPermission()]).toEqual([
    expected,
    expected,
  ]);
});

describe('only on iOS', () => {
  test('the trigger is a calendar date in UTC, with months from 1', async () => {
    expect((await requestOn('ios')).trigger).toEqual({
      type: 'calendar',
      timezone: 'UTC',
      year: 2026,
      month: 12,
      day: 31,
      hour: 23,
      minute: 15,
      second: 0,
    });
  });

  test('an alert is time-sensitive, so that a Focus can let it through', async () => {
    expect((await requestOn('ios')).content.interruptionLevel).toBe('timeSensitive');
  });

  test('no channel is made', async () => {
    await serviceOn('ios').prepareSounds([ADHAN], 'tr');
    expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  test.each([
    [true, null],
    [false, 'soundOff'],
  ])('with "Sounds" set to %p, the muting is %p', async (allowsSound, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ ios: { allowsSound } });
    expect(await serviceOn('ios').muting([ADHAN])).toBe(expected);
  });
});

describe('only on Android', () => {
  test("the trigger is an instant on the sound's channel", async () => {
    const { trigger } = await requestOn('android');
    expect(trigger).toEqual({ type: 'date', date: AT, channelId: ADHAN.id });
  });

  test('a silent alert still vibrates', async () => {
    expect((await requestOn('android', { sound: SILENCE })).content.vibrate).toContain(400);
  });

  test('each sound has a channel of its own that pops up', async () => {
    await serviceOn('android').prepareSounds([ADHAN, SILENCE], 'tr');
    expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject([
      ['adhan_mecca', { name: 'Mekke ezanı', importance: HIGH, sound: 'adhan_mecca.wav' }],
      ['silent', { name: 'Ses yok', importance: HIGH, sound: null }],
    ]);
  });

  test("the channel of the phone's tone has no sound key, which even empty means silence", async () => {
    await serviceOn('android').prepareSounds([PHONE_TONE], 'tr');
    expect(Notifications.setNotificationChannelAsync.mock.lastCall[1]).not.toHaveProperty('sound');
  });

  test.each([
    ['only an unused channel turned off', null, {}, 1],
    ['the channel turned off', 'soundOff', { importance: NONE }, 1],
    ['the channel made silent', 'soundOff', { importance: LOW }, 1],
    ["the channel's sound removed", 'soundOff', { sound: null }, 1],
    ['Do Not Disturb', 'doNotDisturb', {}, 2],
    ['Do Not Disturb and the channel excepted', null, { bypassDnd: true }, 2],
    ['total silence', 'doNotDisturb', { bypassDnd: true }, 3],
  ])('with %s, the muting is %p', async (_state, expected, change, interruptionFilter) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ android: { interruptionFilter } });
    Notifications.getNotificationChannelsAsync.mockResolvedValue([
      { id: ADHAN.id, importance: HIGH, sound: 'custom', bypassDnd: false, ...change },
      { id: 'unused', importance: NONE, sound: null, bypassDnd: false },
    ]);
    expect(await serviceOn('android').muting([ADHAN])).toBe(expected);
  });

  test("the sound settings open by the system's intent", async () => {
    await serviceOn('android').openSoundSettings();
    expect(sendIntent).toHaveBeenCalledWith('android.settings.SOUND_SETTINGS');
  });
});
