import { screen } from '@testing-library/react-native';
import { createAdhanPhone, delivered } from '../support/alerts';
import { followLink, launch, leaveAndReturn, openApp, pass, tap } from '../support/app';
import { handovers } from '../support/phone';

const openStatus = (knobs = {}) => openApp({ path: 'alert-status', guest: false, ...knobs });

async function openStatusAfter(mishap) {
  const phone = await createAdhanPhone();
  mishap(phone.services.notifications);
  await launch(phone);
  await followLink(phone, 'alert-status');
  return phone;
}

test('it gives the permissions, the next alert, the city and the last date', async () => {
  await openStatus();
  const facts = screen.getAllByLabelText(/^[^,]+: /).map(({ props }) => props['aria-label']);
  expect(facts).toEqual([
    'Bildirim izni: Açık',
    'Alarm izni: Açık',
    'Bildirim sesi: Açık',
    'Sıradaki uyarı: Öğle · 2 Şubat 13:23',
    'Şehir: İstanbul',
    'Son uyarı günü: 9 Şubat',
    expect.stringMatching(/^Telefon: Android · Refik \d/),
  ]);
});

test('an iPhone has no line for exact alarms', async () => {
  await openStatus({ system: 'ios' });
  expect(screen.getByText('Uyarılar hazır')).toBeVisible();
  expect(screen.queryByText('Alarm izni')).toBeNull();
});

test('it promises no next alert while notifications are off', async () => {
  await openStatus({ notifications: 'blocked' });
  expect(screen.getByLabelText('Sıradaki uyarı: Yok')).toBeVisible();
});

describe('the button of a fault', () => {
  test("leads from blocked notifications to the phone's settings, and the return clears it", async () => {
    const phone = await openStatus({ notifications: 'blocked' });
    await tap('Bildirimlere izin ver');
    expect(handovers(phone)).toMatchObject([{ to: 'settings' }]);
    await leaveAndReturn(phone, { notifications: 'granted' });
    expect(screen.getByText('Uyarılar hazır')).toBeVisible();
  });

  test('turns late alarms into exact ones', async () => {
    const phone = await openStatus({ exactAlarms: false });
    await tap('Alarm iznini aç');
    await leaveAndReturn(phone, { now: '2027-02-02T13:23+03:00' });
    expect(delivered(phone)).toHaveLength(1);
  });

  test("leads from a sound that is turned off to the phone's settings", async () => {
    const phone = await openStatusAfter((notifications) => notifications.mute('soundOff'));
    await tap('Bildirim sesini aç');
    expect(handovers(phone)).toMatchObject([{ to: 'settings' }]);
  });

  test('leads out of Do Not Disturb', async () => {
    await openStatusAfter((notifications) => notifications.mute('doNotDisturb'));
    await tap('Ses ayarlarını aç');
    expect(screen.getByText('Uyarılar hazır')).toBeVisible();
  });

  test('schedules again after the phone has refused', async () => {
    const phone = await openStatusAfter((notifications) =>
      jest.spyOn(notifications, 'schedule').mockRejectedValue(new Error('refused')),
    );
    phone.services.notifications.schedule.mockRestore();
    await tap('Yeniden kur');
    expect(screen.getByText('İstanbul · 9 Şubat gününe kadar')).toBeVisible();
  });
});

describe('the test alert', () => {
  test("comes ten seconds later with the next alert's sound, also across a locked screen", async () => {
    const phone = await openStatus();
    await tap('Uyarıyı dene');
    await leaveAndReturn(phone);
    await pass(10_000);
    expect(delivered(phone)).toMatchObject([
      { title: 'Deneme uyarısı', sound: { id: 'chime_calm' } },
    ]);
  });

  test('first asks for the permission that it needs', async () => {
    const phone = await openStatus({ notifications: 'denied' });
    await tap('Uyarıyı dene');
    await tap('İzin ver');
    await pass(10_000);
    expect(delivered(phone)).toHaveLength(1);
  });

  test('says so when the phone refuses it', async () => {
    const phone = await openStatus();
    jest.spyOn(phone.services.notifications, 'schedule').mockRejectedValue(new Error('refused'));
    await tap('Uyarıyı dene');
    expect(screen.getByText(/^Deneme uyarısı kurulamadı/)).toBeVisible();
  });
});
