import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { followLink, launch, openApp, pass, tap, type } from '../support/app';
import { SAMPLE_ADHANS } from '../support/media';
import { bodiesOnDisk } from '../support/notes';
import { createPhone, handovers } from '../support/phone';

test('About gives the version, what stays and what leaves, with no code', async () => {
  await openApp({ path: 'about', guest: false });
  expect(screen.getByText(`Sürüm ${version}`)).toBeVisible();
  expect(screen.getByText('Telefonunuzda kalanlar')).toBeVisible();
  expect(screen.getByText('Telefonunuzdan çıkanlar')).toBeVisible();
});

test("Tanzil's credit links to its site", async () => {
  const phone = await openApp({ path: 'about' });
  await tap(/^Kaynaklar/);
  await tap(/Tanzil Project · CC BY 3\.0/);
  expect(handovers(phone)).toEqual([{ to: 'link', text: 'https://tanzil.net' }]);
});

test("the operator's recordings are credited once they are in the build", async () => {
  const phone = await createPhone();
  phone.services.media.adhans.push(SAMPLE_ADHANS[0]);
  await followLink(await launch(phone), 'credits');
  const { author, licence } = SAMPLE_ADHANS[0].credit;
  expect(screen.getByText(`${author} · ${licence}`)).toBeVisible();
});

describe('"Erase my data"', () => {
  let phone;
  beforeEach(async () => {
    phone = await openApp({ path: 'notes/new' });
    await type('Notunuz', 'Oda 1214');
  });

  async function erase(answer = 'Hepsini sil') {
    await followLink(phone, 'about');
    await tap('Verilerimi sil');
    await tap(answer);
  }

  test('says so once it is done', async () => {
    await erase();
    expect(screen.getByText('Verileriniz silindi')).toBeVisible();
  });

  test('erases nothing unless it is confirmed', async () => {
    await erase('Vazgeç');
    expect(bodiesOnDisk(phone.disk)).toEqual(['Oda 1214']);
  });

  test("leaves no trace of a note in the database's file", async () => {
    await erase();
    expect(Buffer.from(phone.disk.sqlite.export()).includes('Oda 1214')).toBe(false);
  });

  test('forgets the guest code', async () => {
    await erase();
    await followLink(phone, 'notes');
    expect(screen.getByText('Misafir kodunuz')).toBeVisible();
  });

  test('clears the alerts that were set', async () => {
    expect(await phone.services.notifications.pending()).not.toEqual([]);
    phone.world.setState({ gps: false });
    await erase();
    expect(await phone.services.notifications.pending()).toEqual([]);
  });

  test('takes the countdown off the lock screen', async () => {
    await followLink(phone, 'prayer-settings');
    await tap(/geri sayım/i, 'switch');
    await tap('Kaydet');
    expect(phone.services.countdown.onLockScreen()).not.toBeNull();
    await erase();
    expect(phone.services.countdown.onLockScreen()).toBeNull();
  });

  test('is not undone by a note that was still waiting to be written', async () => {
    phone.disk.delayMs = 100;
    await type('Notunuz', 'Oda 1214, k');
    await type('Notunuz', 'Oda 1214, kat 12');
    await erase();
    await pass(20_000);
    expect(bodiesOnDisk(phone.disk)).toEqual([]);
  });
});
