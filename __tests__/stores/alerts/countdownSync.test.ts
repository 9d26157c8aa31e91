import { DAY_MS, HOUR_MS } from '../../../constants/time';
import { SPOTS } from '../../../dev/spots';
import { comeBack, createPhone, openSession, settle } from '../../support/phone';

async function openInMedina() {
  const phone = await createPhone({
    ...SPOTS.medina,
    now: '2027-02-10T18:00+03:00',
    location: 'granted',
  });
  return { ...phone, ...(await openSession(phone)), countdown: phone.services.countdown };
}

async function withCountdownOn() {
  const app = await openInMedina();
  await app.stores.prayerSettings.save({ liveCountdown: true });
  await settle();
  return app;
}

test('nothing shows until the pilgrim turns it on', async () => {
  const { countdown } = await openInMedina();

  expect(countdown.onLockScreen()).toBeNull();
});

test('once on, the lock screen has the next time, its clock time and the city', async () => {
  const { countdown } = await withCountdownOn();

  expect(countdown.onLockScreen()).toMatchObject({
    prayer: 'Akşam',
    clock: '18:13',
    city: 'Medine',
  });
});

test('it still rolls over on the seventh day with the app closed', async () => {
  const { countdown, close } = await withCountdownOn();
  close();

  jest.setSystemTime(Date.now() + 6 * DAY_MS + HOUR_MS);

  expect(countdown.onLockScreen()).toMatchObject({ prayer: 'Yatsı' });
});

test('turning it off clears the lock screen', async () => {
  const { countdown, stores } = await withCountdownOn();

  await stores.prayerSettings.save({ liveCountdown: false });
  await settle();

  expect(countdown.onLockScreen()).toBeNull();
});

test('it follows the pilgrim to another city', async () => {
  const { countdown, world } = await withCountdownOn();

  await comeBack({ world }, SPOTS.mecca);

  expect(countdown.onLockScreen()).toMatchObject({ city: 'Mekke' });
});

test('it follows the language', async () => {
  const { countdown, stores } = await withCountdownOn();

  await stores.preferences.save({ language: 'en' });
  await settle();

  expect(countdown.onLockScreen()).toMatchObject({ prayer: 'Maghrib' });
});

test.each([
  ['at once', 0],
  ['a day later', DAY_MS],
])('returning to the app %s renews it one time', async (_, clockShiftMs) => {
  const { countdown, world } = await withCountdownOn();
  const show = jest.spyOn(countdown, 'show');

  await comeBack({ world }, { clockShiftMs });

  expect(show).toHaveBeenCalledTimes(1);
});

test('it is cleared when the system disallows it', async () => {
  const { countdown, world } = await withCountdownOn();

  await comeBack({ world }, { liveActivities: false });

  expect(countdown.onLockScreen()).toBeNull();
});

test('a refusal by the phone is made good on the next return to the app', async () => {
  const { countdown, stores, world } = await openInMedina();
  jest.spyOn(countdown, 'show').mockRejectedValueOnce(new Error('The disk is full'));
  await stores.prayerSettings.save({ liveCountdown: true });
  await settle();

  await comeBack({ world });

  expect(countdown.onLockScreen()).toMatchObject({ prayer: 'Akşam' });
});

test('erasing the data clears the lock screen', async () => {
  const { countdown, eraseData } = await withCountdownOn();

  await eraseData();
  await settle();

  expect(countdown.onLockScreen()).toBeNull();
});
