import { DAY_MS } from '../../../constants/time';
import { SPOTS } from '../../../dev/spots';
import { choice, ofPrayers } from '../../support/alertPlan';
import {
  citiesNamedIn,
  createAdhanPhone,
  delivered,
  scheduled,
  scheduledFor,
  stayAwayUntil,
} from '../../support/alerts';
import { comeBack, openSession, settle } from '../../support/phone';

let phone, session, notifications;

beforeEach(async () => {
  phone = await createAdhanPhone();
  session = await openSession(phone);
  notifications = phone.services.notifications;
});

function slowDownScheduling() {
  const { schedule } = notifications;
  return jest.spyOn(notifications, 'schedule').mockImplementation(async (alert) => {
    await new Promise((resolve) => setTimeout(resolve, 200));
    await schedule(alert);
  });
}

test('a return to the app tops the week up', async () => {
  stayAwayUntil(phone, '2027-02-05T10:00+03:00');
  await comeBack(phone);
  expect(ofPrayers(scheduled(phone)).at(-1).id).toBe('2027-02-12-imsak');
});

test('an app that is left open tops the week up by itself and loses no alert', async () => {
  await settle(DAY_MS);
  expect(delivered(phone)).toHaveLength(5);
  expect(ofPrayers(scheduled(phone))).toHaveLength(35);
});

test('alarms that the system has dropped ring again after a return to the app', async () => {
  notifications.dropAlarms();
  await comeBack(phone);
  stayAwayUntil(phone, '2027-02-02T13:23+03:00');
  expect(delivered(phone)).toMatchObject([{ prayer: 'dhuhr' }]);
});

test('planning again six minutes after an alert does not fire it again', async () => {
  stayAwayUntil(phone, '2027-02-02T13:29+03:00');
  await comeBack(phone);
  stayAwayUntil(phone, '2027-02-02T15:00+03:00');
  expect(delivered(phone)).toMatchObject([{ prayer: 'dhuhr' }]);
});

test("two quick saves of Öğle's sound leave the second, once a day, and the rest as it was", async () => {
  const others = () => scheduled(phone).filter(({ prayer }) => prayer !== 'dhuhr');
  const before = others();
  slowDownScheduling();
  await session.stores.alertChoices.save({ dhuhr: choice({ soundId: 'chime_dawn' }) });
  await settle(50);
  await session.stores.alertChoices.save({ dhuhr: choice({ soundId: 'adhan_medina' }) });
  await settle(1000);

  const sounds = scheduledFor(phone, 'dhuhr').map(({ sound }) => sound.id);
  expect(sounds).toEqual(Array(7).fill('adhan_medina'));
  expect(others()).toEqual(before);
});

test('a start on a slow disk cancels nothing and puts no default in place of a saved choice', async () => {
  await session.stores.alertChoices.save({ sunrise: choice({ offsetMin: 45 }) });
  await settle();
  const before = scheduled(phone);
  session.close();

  const cancel = jest.spyOn(notifications, 'cancel');
  phone.disk.delayMs = 500;
  const opening = openSession(phone);
  await comeBack(phone);
  await settle(60_000);

  expect((await opening).stores.alertChoices.getState().sunrise.offsetMin).toBe(45);
  expect(cancel).not.toHaveBeenCalled();
  expect(scheduled(phone)).toEqual(before);
});

test('an app that stays closed for eight days gives notice before and after its last alert', () => {
  session.close();
  stayAwayUntil(phone, '2027-02-10T10:00+03:00');
  const kinds = delivered(phone).map(({ id, prayer }) => prayer ?? id);
  expect(kinds.slice(-7)).toEqual(['ending', 'dhuhr', 'asr', 'maghrib', 'isha', 'imsak', 'ended']);
});

test('a new week never joins an old one that is still listed, which would pass 64', async () => {
  await session.stores.alertChoices.save({ sunrise: choice() });
  await settle();
  notifications.dropAlarms();
  const counts = [];
  notifications.tray.subscribe((tray) => counts.push(tray.scheduled.length));

  stayAwayUntil(phone, '2027-02-10T10:00+03:00');
  await comeBack(phone);
  expect(Math.max(...counts)).toBe(44);
});

test('a move replaces each alert in place, so the phone is never without them', async () => {
  const cancel = jest.spyOn(notifications, 'cancel');
  await comeBack(phone, SPOTS.mecca);
  expect(citiesNamedIn(scheduled(phone))).toEqual(['Mekke']);
  expect(cancel).not.toHaveBeenCalled();
});

test('a new time zone changes the clock time in the text and not the instant', async () => {
  const [{ at }] = scheduled(phone);
  await comeBack(phone, { zone: 'Europe/Berlin', gps: false });
  expect(scheduled(phone)[0]).toMatchObject({ at, body: 'İstanbul · Öğle 11:23' });
});

test('a new language rewrites the alerts', async () => {
  await session.stores.preferences.save({ language: 'en' });
  await settle();
  expect(scheduled(phone)[0].title).toBe('It is time for Dhuhr');
});

test('one request that the phone refuses keeps no other from being made', async () => {
  jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('refused'));
  await session.stores.alertChoices.save({ sunrise: choice() });
  await settle();
  expect(scheduledFor(phone, 'sunrise')).toHaveLength(7);
});

test('erasing the data clears the alerts, even while some are being scheduled', async () => {
  slowDownScheduling();
  await session.stores.alertChoices.save({ sunrise: choice() });
  phone.world.setState({ gps: false });
  await session.eraseData();
  await settle(1000);
  expect(scheduled(phone)).toEqual([]);
});
