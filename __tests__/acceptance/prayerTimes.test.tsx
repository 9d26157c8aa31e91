import { screen } from '@testing-library/react-native';
import { SPOTS } from '../../dev/spots';
import {
  launch,
  leaveAndReturn,
  openApp,
  openInChosenCity,
  pass,
  restart,
  tap,
} from '../support/app';
import { createPhone } from '../support/phone';

const TIME_CELL = /^(İmsak|Güneş|Öğle|İkindi|Akşam|Yatsı) \d\d:\d\d$/;

const denyAndPickMedina = (knobs = {}) =>
  openInChosenCity('Medine', { now: '2027-02-10T14:00+03:00', ...knobs });

describe('a fresh install in Istanbul, with location allowed', () => {
  beforeEach(async () => {
    await launch(await createPhone());
    await tap('Konumumu kullan');
  });

  test('shows six times', () => {
    expect(screen.getAllByLabelText(TIME_CELL)).toHaveLength(6);
  });

  test('names the city, both dates and the calendar', () => {
    expect(screen.getByText('İstanbul')).toBeVisible();
    expect(screen.getByText('2 Şubat Salı · 25 Şaban')).toBeVisible();
    expect(screen.getByText('Diyanet takvimi')).toBeVisible();
  });

  test('counts down to the next prayer', async () => {
    expect(screen.getByText('Öğle 13:23')).toBeVisible();
    await pass(5000);
    expect(screen.getByRole('timer')).toHaveTextContent('3:22:55');
  });
});

describe('with location denied and Medina picked', () => {
  test("the times are Medina's", async () => {
    await denyAndPickMedina({ online: false });
    expect(screen.getByLabelText('Akşam 18:13')).toBeVisible();
    expect(screen.getByLabelText('Yatsı 20:13')).toBeVisible();
  });

  test('a banner says that location is off', async () => {
    await denyAndPickMedina();
    expect(screen.getByText('Konum kapalı. Vakitler Medine için gösteriliyor.')).toBeVisible();
  });

  test('returning to the app does not ask again', async () => {
    const phone = await denyAndPickMedina();
    const ask = jest.spyOn(phone.services.location, 'requestPermission');
    await leaveAndReturn(phone);
    expect(ask).not.toHaveBeenCalled();
  });

  test('a phone on German time shows them by its own clock, and says so', async () => {
    await denyAndPickMedina(SPOTS.cologne);
    expect(screen.getByLabelText('Akşam 16:13')).toBeVisible();
    expect(screen.getByText(/telefonunuzun saatiyle/)).toBeVisible();
  });

  test('a new time zone puts the city in question', async () => {
    const phone = await denyAndPickMedina(SPOTS.medina);
    await leaveAndReturn(phone, SPOTS.konya);
    expect(screen.getByText('Şehriniz doğru mu?')).toBeVisible();
  });

  test('a fix far away offers to switch to that city', async () => {
    const phone = await denyAndPickMedina();
    await leaveAndReturn(phone, { ...SPOTS.mecca, location: 'granted' });
    await tap('Mekke vakitlerine geç');
    expect(screen.getByText('Mekke')).toBeVisible();
  });
});

describe('when the phone never gives a fix', () => {
  test('city search opens within ten seconds', async () => {
    await launch(await createPhone({ gps: false }));
    await tap('Konumumu kullan');
    await pass(10_000);
    expect(screen.getByLabelText('Şehir veya ilçe ara')).toBeVisible();
  });

  test("a cold start shows the saved place's times at once", async () => {
    const phone = await openApp(SPOTS.konya);
    phone.world.setState({ gps: false });
    await restart(phone);
    expect(screen.getByLabelText('İkindi 15:56')).toBeVisible();
  });
});

test('the times follow a flight on the next return to the app', async () => {
  const phone = await openApp(SPOTS.konya);
  await leaveAndReturn(phone, { ...SPOTS.medina, now: '2027-02-10T14:00+03:00' });
  expect(screen.getByLabelText('Yatsı 20:13')).toBeVisible();
});

test('the home city stays one tap away on the trip', async () => {
  const phone = await openApp(SPOTS.konya);
  await leaveAndReturn(phone, SPOTS.mecca);
  await tap(/şehri değiştir/);
  await tap(/^Konya,/);
  expect(screen.getByLabelText('İkindi 15:56')).toBeVisible();
});

test('the countdown rolls over to the following prayer', async () => {
  await openApp({ ...SPOTS.medina, now: '2027-02-10T18:12:58+03:00' });
  await pass(2000);
  expect(screen.getByText('Yatsı 20:13')).toBeVisible();
  expect(screen.getByRole('timer')).toHaveTextContent('2:00:00');
});

test('the day changes at midnight with the app open', async () => {
  await openApp({ now: '2027-02-02T23:59:58+03:00' });
  await pass(2000);
  expect(screen.getByText(/^3 Şubat Çarşamba/)).toBeVisible();
});

test('times in the far north are marked approximate', async () => {
  await openApp({ ...SPOTS.tromso, now: '2027-06-21T12:00+02:00' });
  expect(screen.getByText('Bu enlemde vakitler yaklaşıktır')).toBeVisible();
});
