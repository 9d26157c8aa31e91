import { act, screen } from '@testing-library/react-native';
import { SPOTS } from '../../dev/spots';
import { ofPrayers } from '../support/alertPlan';
import {
  citiesNamedIn,
  createAdhanPhone,
  delivered,
  scheduled,
  stayAwayUntil,
} from '../support/alerts';
import { launch, leaveAndReturn, openApp, pass, tap, type } from '../support/app';
import { createPhone } from '../support/phone';

async function install(knobs = {}) {
  const phone = await launch(await createPhone(knobs));
  await tap('Konumumu kullan');
  return phone;
}

test.each(['android', 'ios'])(
  'on %s, Öğle with an offset of 15 rings 15 minutes before it, with the chosen sound',
  async (system) => {
    const phone = await launch(await createAdhanPhone({ system }));
    await tap('Vakit ayarları');
    await tap(/^Öğle, /);
    await tap('15 dk', 'radio');
    await tap(/Sesi değiştir/);
    await tap('Seher tınısı', 'radio');
    await tap('Tamam');
    await tap('Kaydet');

    await act(async () => stayAwayUntil(phone, '2027-02-02T13:07:59+03:00'));
    expect(delivered(phone)).toEqual([]);
    await pass(1000);
    expect(delivered(phone)).toMatchObject([
      {
        title: 'Öğle vaktine 15 dakika kaldı',
        body: 'İstanbul · Öğle 13:23',
        sound: { alertFile: 'chime_dawn.wav' },
      },
    ]);
  },
);

describe('on a fresh install', () => {
  test('Home gives the reason for notifications before the system asks', async () => {
    const phone = await install();
    expect(screen.getByText(/uyarı almanız için bildirim izni gerekir/)).toBeVisible();
    expect(phone.world.getState().notifications).toBe('unasked');
  });

  test('agreeing leaves a week of alerts that will ring, and nothing more to do', async () => {
    const phone = await install();
    await tap('Uyarıları aç');
    expect(screen.queryByText('Uyarıları aç')).toBeNull();
    await act(async () => stayAwayUntil(phone, '2027-02-09T10:00+03:00'));
    expect(ofPrayers(delivered(phone))).toHaveLength(35);
  });

  test('Android asks for exact alarms as part of it, so the first alert is on time', async () => {
    const phone = await install({ exactAlarms: false });
    await tap('Uyarıları aç');
    await tap('İzin ver');
    await act(async () => stayAwayUntil(phone, '2027-02-02T13:23+03:00'));
    expect(delivered(phone)).toHaveLength(1);
  });

  test('with location denied and no network, typing "medine" gives Medina’s alerts', async () => {
    const phone = await install({
      location: 'blocked',
      online: false,
      now: '2027-02-10T17:00+03:00',
    });
    await type('Şehir veya ilçe ara', 'medine');
    await tap(/^Medine,/);
    await tap('Uyarıları aç');
    await act(async () => stayAwayUntil(phone, '2027-02-10T21:00+03:00'));
    const texts = delivered(phone).map(({ body }) => body);
    expect(texts).toEqual(['Medine · Akşam 18:13', 'Medine · Yatsı 20:13']);
  });
});

describe('after a flight from Konya, with the app resumed on Notes in Mecca', () => {
  let phone;
  beforeEach(async () => {
    phone = await openApp({ ...SPOTS.konya, path: 'notes' });
    await leaveAndReturn(phone, SPOTS.mecca);
  });

  test("every alert is Mecca's and says so", () => {
    expect(scheduled(phone)[0].at).toBe(Date.parse('2027-02-02T12:35+03:00'));
    expect(citiesNamedIn(scheduled(phone))).toEqual(['Mekke']);
  });

  test('the app says that alerts now follow Mecca', () => {
    expect(screen.getByText('Uyarılar artık Mekke vakitlerine göre.')).toBeVisible();
  });
});
