import { screen } from '@testing-library/react-native';
import { SPOTS } from '../../dev/spots';
import { leaveAndReturn, pass, restart, tap, turnKnobs, type } from '../support/app';
import { handovers } from '../support/phone';
import { hold, openQibla, openQiblaInChosenCity } from '../support/qibla';

test('İstanbul shows a bearing of 152°, the distance, the qibla time and the turn', async () => {
  await openQibla({ heading: 124 });
  expect(screen.getByLabelText('Kıble açısı 152°')).toBeVisible();
  expect(screen.getByLabelText("Kâbe'ye 2.405 km")).toBeVisible();
  expect(screen.getByLabelText('Kıble saati 11:33')).toBeVisible();
  expect(screen.getByText('28° sağa dönün')).toBeVisible();
});

test.each(['android', 'ios'])(
  'facing 152° on %s, a tilt of 45° changes nothing',
  async (system) => {
    const phone = await openQibla({ system, heading: 152, tilt: 0 });
    await hold(phone, { tilt: 45 });
    expect(screen.getByText('Kıbleye döndünüz')).toBeVisible();
    expect(phone.services.haptics.felt).toEqual(['tap']);
  },
);

test('with no magnetometer, Konya shows the message, 157° and the distance', async () => {
  await openQibla({ ...SPOTS.konya, compass: false });
  expect(screen.getByText('Pusula sensörü bulunamadı')).toBeVisible();
  expect(screen.getByRole('img', { name: /^Sabit kadran.*157°/ })).toBeVisible();
  expect(screen.getByLabelText("Kâbe'ye 1.960 km")).toBeVisible();
});

test("Jeddah's airport has its own bearing, not its city's", async () => {
  await openQibla(SPOTS.jeddahAirport);
  expect(screen.getByLabelText('Kıble açısı 112°')).toBeVisible();
});

test('a day with no qibla time says so', async () => {
  await openQibla({ lat: 40.714, lon: -74.006, zone: 'America/New_York' });
  expect(screen.getByText('Bugün burada güneş kıble yönünden geçmiyor.')).toBeVisible();
});

describe('with location denied and Medina picked', () => {
  test('the compass finds a qibla of 176° in flight mode', async () => {
    await openQiblaInChosenCity('Medine', { ...SPOTS.medina, online: false, heading: 176 });
    expect(screen.getByLabelText('Kıble açısı 176°')).toBeVisible();
    expect(screen.getByText('Kıbleye döndünüz')).toBeVisible();
    expect(screen.getByText('Konum kapalı. Kıble Medine için gösteriliyor.')).toBeVisible();
  });

  test('opening the tab asks once, and returning to the app does not', async () => {
    const phone = await openQiblaInChosenCity('Medine', SPOTS.medina);
    const ask = jest.spyOn(phone.services.location, 'requestPermission');
    await tap('Ana Sayfa', 'tab');
    await tap('Kıble', 'tab');
    await leaveAndReturn(phone);
    expect(ask).toHaveBeenCalledTimes(1);
  });

  test('once allowed, the qibla is that of where the phone is, and the compass runs on', async () => {
    const phone = await openQiblaInChosenCity('Medine', SPOTS.konya);
    await turnKnobs(phone, { answer: 'granted' });
    await tap('Konuma izin ver');
    await hold(phone, { heading: 157 });
    expect(screen.getByText('Kıble · Konya')).toBeVisible();
    expect(screen.getByText('Kıbleye döndünüz')).toBeVisible();
  });

  test('after a flight to another time zone there is no needle until a city is chosen', async () => {
    const phone = await openQiblaInChosenCity('Medine', SPOTS.medina);
    await leaveAndReturn(phone, SPOTS.cologne);
    expect(screen.queryByTestId('dial-needle')).toBeNull();
    await tap('Şehir seç');
    await type('Şehir veya ilçe ara', 'köln');
    await tap(/^Köln,/);
    expect(screen.getByLabelText('Kıble açısı 127°')).toBeVisible();
  });

  test("it leads to the system's settings when it can no longer ask", async () => {
    const phone = await openQiblaInChosenCity('Medine', SPOTS.medina);
    await leaveAndReturn(phone, { location: 'blocked' });
    await tap('Telefon ayarlarını aç');
    expect(handovers(phone)).toMatchObject([{ to: 'settings' }]);
  });
});

describe('in Mecca', () => {
  test('a chosen city draws no needle, and asks for location', async () => {
    await openQiblaInChosenCity('Mekke', SPOTS.mecca);
    expect(screen.queryByTestId('dial-needle')).toBeNull();
    expect(screen.queryByLabelText(/^Kıble açısı/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Konuma izin ver' })).toBeVisible();
  });

  test('an approximate fix draws no needle, and says how to get a better one', async () => {
    await openQibla({ ...SPOTS.mecca, accuracyM: 2000 });
    expect(screen.queryByTestId('dial-needle')).toBeNull();
    expect(screen.getByText(/kesin konumu açın/)).toBeVisible();
  });

  test("yesterday's position draws no needle while there is no new fix", async () => {
    const phone = await openQibla(SPOTS.mecca);
    await turnKnobs(phone, { gps: false });
    await restart(phone);
    await tap('Kıble', 'tab');
    await pass(1000);
    expect(screen.queryByTestId('dial-needle')).toBeNull();
    expect(screen.getByText(/^Konumunuz aranıyor/)).toBeVisible();
  });

  test('the bearing follows a walk round the mosque, with the distance in metres', async () => {
    const phone = await openQibla(SPOTS.mecca);
    await hold(phone, { lat: 21.4261, lon: 39.8262 });
    expect(screen.getByLabelText('Kıble açısı 180°')).toBeVisible();
    expect(screen.getByLabelText("Kâbe'ye 400 m")).toBeVisible();
  });

  test('in the courtyard the needle does not come and go with each fix', async () => {
    const phone = await openQibla({ ...SPOTS.mecca, lat: 21.4243, lon: 39.8262, accuracyM: 40 });
    await turnKnobs(phone, { accuracyM: 30 });
    expect(screen.queryByTestId('dial-needle')).toBeNull();
    await turnKnobs(phone, { accuracyM: 10 });
    expect(screen.getByTestId('dial-needle')).toBeVisible();
  });

  test('beside the Kaaba it says to face it or follow the rows', async () => {
    await openQibla(SPOTS.kaaba);
    expect(screen.queryByTestId('dial-needle')).toBeNull();
    expect(screen.getByText(/saflara uyun/)).toBeVisible();
  });
});
