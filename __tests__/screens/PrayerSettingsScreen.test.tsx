import { screen } from '@testing-library/react-native';
import { SPOTS } from '../../dev/spots';
import { createAdhanPhone, delivered, scheduled, scheduledFor } from '../support/alerts';
import { followLink, launch, leaveAndReturn, pass, restart, tap } from '../support/app';
import { report } from '../support/speaker';

async function openSettings(knobs = {}) {
  const phone = await launch(await createAdhanPhone(knobs));
  await followLink(phone, 'prayer-settings');
  return phone;
}

async function pickSound(name) {
  await tap(/Sesi değiştir/);
  await tap(name, 'radio');
  await tap('Tamam');
}

test('a change reaches the alerts only when it is saved', async () => {
  const phone = await openSettings();
  await tap('Güneş uyarısı', 'switch');
  expect(scheduledFor(phone, 'sunrise')).toEqual([]);
  await tap('Kaydet');
  expect(scheduledFor(phone, 'sunrise')).toHaveLength(7);
});

test('saved choices are there after a restart', async () => {
  const phone = await openSettings();
  await tap(/^Güneş, /);
  await tap('45 dk', 'radio');
  await tap('Kaydet');
  await restart(phone);
  await followLink(phone, 'prayer-settings');
  expect(screen.getByLabelText('Güneş, 45 dakika önce · Huzur tınısı')).toBeVisible();
});

test('leaving with unsaved changes asks first, and agreeing drops them', async () => {
  const phone = await openSettings();
  await tap('Öğle uyarısı', 'switch');
  await tap('Geri');
  await tap('Kaydetmeden çık');
  expect(screen.queryByText('Kaydet')).toBeNull();
  expect(scheduledFor(phone, 'dhuhr')).toHaveLength(7);
});

test('leaving after a change has been undone asks nothing', async () => {
  await openSettings();
  await tap('Öğle uyarısı', 'switch');
  await tap('Öğle uyarısı', 'switch');
  await tap('Geri');
  expect(screen.queryByText('Kaydet')).toBeNull();
});

test('a failed save is shown, and the changes can be saved again', async () => {
  const phone = await openSettings();
  await tap('Öğle uyarısı', 'switch');
  phone.disk.failWrites = true;
  await tap('Kaydet');
  expect(screen.getByText(/^Kaydedilemedi/)).toBeVisible();
  phone.disk.failWrites = false;
  await tap('Kaydet');
  expect(scheduledFor(phone, 'dhuhr')).toEqual([]);
});

describe('the calculation', () => {
  async function pickHanafiAsr() {
    await tap(/^İkindi hesabı/);
    await tap(/^Asr-ı sânî/, 'radio');
  }

  test('shows the time that a change would give before it is saved', async () => {
    await openSettings(SPOTS.konya);
    await pickHanafiAsr();
    expect(screen.getByText('İkindi 15:56 yerine 16:38 olacak')).toBeVisible();
  });

  test('moves the alerts when it is saved', async () => {
    const phone = await openSettings(SPOTS.konya);
    await pickHanafiAsr();
    await tap('Kaydet');
    expect(scheduledFor(phone, 'asr')[0].body).toBe('Konya · İkindi 16:38');
  });

  test('names the calendar of a method that is picked', async () => {
    await openSettings();
    await tap(/^Hesap yöntemi/);
    await tap('Mısır', 'radio');
    expect(screen.getByText('Mısır takvimi')).toBeVisible();
  });

  test('offers a Hijri correction as the date that it gives, before and after saving', async () => {
    await openSettings();
    await tap(/^Hicri tarih/);
    await tap('26 Şaban 1448, Bir gün ileri', 'radio');
    await tap('Kaydet');
    expect(screen.getByLabelText('Hicri tarih, 26 Şaban 1448')).toBeVisible();
  });
});

describe('a sound', () => {
  let phone;
  beforeEach(async () => {
    phone = await openSettings();
    await tap(/^Akşam, /);
  });

  test('plays as it is picked, until the picker closes', async () => {
    await tap(/Sesi değiştir/);
    await tap('Medine ezanı', 'radio');
    expect(phone.services.audio.sounding().source).toEqual({ asset: 102 });
    await tap('Tamam');
    expect(phone.services.audio.sounding()).toBeNull();
  });

  test.each(['Durdur', 'Geri', /^Uyarılar hazır/])('stops playing on a tap of %s', async (name) => {
    await tap('Sesi dinle');
    expect(phone.services.audio.sounding().source).toEqual({ asset: 101 });
    await tap(name);
    expect(phone.services.audio.sounding()).toBeNull();
  });

  test('that cannot be played says so', async () => {
    await tap('Sesi dinle');
    await report(phone, 'failed');
    expect(screen.getByText('Ses çalınamadı. Tekrar deneyin.')).toBeVisible();
  });

  test("that is the phone's own is heard through a test alert", async () => {
    await pickSound('Telefonun sesi');
    await tap('Sesi dinle');
    await pass(2000);
    expect(delivered(phone)).toMatchObject([{ sound: { id: 'phone' } }]);
  });

  test('turns from the adhan to a chime when the alert is made early', async () => {
    await tap('15 dk', 'radio');
    await tap('Kaydet');
    expect(scheduledFor(phone, 'maghrib')[0].sound.id).toBe('chime_calm');
  });

  test('that is an adhan picked for an early alert comes with a warning', async () => {
    await tap('15 dk', 'radio');
    await pickSound('Mekke ezanı');
    expect(screen.getByText(/^Bu ezan vakit girmeden okunur/)).toBeVisible();
  });
});

describe('the live countdown', () => {
  test('reaches the lock screen once it is switched on and saved', async () => {
    const phone = await openSettings();
    await tap('Canlı geri sayım', 'switch');
    expect(phone.services.countdown.onLockScreen()).toBeNull();
    await tap('Kaydet');
    expect(phone.services.countdown.onLockScreen().at).toBe(scheduled(phone)[0].at);
  });

  test('loses its switch when the system disallows it', async () => {
    const phone = await openSettings();
    await leaveAndReturn(phone, { liveActivities: false });
    expect(screen.queryByText('Canlı geri sayım')).toBeNull();
  });
});
