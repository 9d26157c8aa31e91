import { screen } from '@testing-library/react-native';
import { SPOTS } from '../../dev/spots';
import { followLink, openApp, restart, tap } from '../support/app';
import { readAndTap, tapCounter, TAWAF_PATH } from '../support/counter';
import { notesOnDisk } from '../support/notes';

const heading = (name) => screen.getByRole('heading', { name });

async function chooseHajj(type) {
  await tap('Hac', 'radio');
  await tap(/^Hac türünüz/);
  await tap(type, 'radio');
}

test('marking a step done leads to the next, and can be undone', async () => {
  await openApp({ path: 'guide' });
  await tap(/^İhrama hazırlık/);
  await readAndTap('Tamamladım');
  expect(heading('İhram namazı')).toBeVisible();

  await tap('İhrama hazırlık, Önceki adım');
  await readAndTap('İşareti kaldır');
  await tap('Geri');
  expect(screen.getByText('0 / 8 adım')).toBeVisible();
});

test('a double tap marks one step done, not the unread one after it too', async () => {
  await openApp({ path: 'guide/umrah/road/preparation' });
  await readAndTap('Tamamladım');
  await tap('Tamamladım');
  expect(heading('İhram namazı')).toBeVisible();
});

test('a step shows its ruling, time, intention, supplication, source and advice for women', async () => {
  await openApp({ path: 'guide/umrah/road/umrah-intention' });
  const shown = [
    'Farz',
    'Adım 3 / 8',
    'Mikat sınırını geçmeden önce',
    /^Allah'ım, umre yapmak istiyorum/,
    /^لَبَّيْكَ/,
    /^Lebbeyk Allâhümme/,
    'Buhârî 1549',
    /^Âdet hâli ihrama engel değildir/,
  ];
  for (const words of shown) expect(screen.getByText(words)).toBeVisible();
});

test('an English phone gets the guide in English', async () => {
  await openApp({ path: TAWAF_PATH, language: 'en' });
  expect(heading('Umrah tawaf')).toBeVisible();
  expect(screen.getByText('Bismillahi Allahu akbar')).toBeVisible();
});

test('Hajj is temettu until the pilgrim chooses', async () => {
  await openApp({ path: 'guide' });
  await tap('Hac', 'radio');
  expect(heading('Temettu haccı')).toBeVisible();
});

test('the chosen kind of Hajj outlives a restart', async () => {
  const phone = await openApp({ path: 'guide' });
  await chooseHajj(/^Kıran haccı/);
  await restart(phone);
  await followLink(phone, 'guide');
  expect(screen.getByText('Kudüm tavafı')).toBeVisible();
  expect(screen.queryByText('Umre tıraşı')).toBeNull();
});

test.each(['guide/hajj/umrah/umrah-haircut', 'guide/no/such/step'])(
  'a pilgrim doing ifrad is not shown %s, but the way to their own steps',
  async (link) => {
    const phone = await openApp({ path: 'guide' });
    await chooseHajj(/^İfrad haccı/);
    await followLink(phone, link);
    expect(heading('Bu adım bulunamadı')).toBeVisible();
    await tap('Rehbere dön');
    expect(heading('İfrad haccı')).toBeVisible();
  },
);

test('a new Umrah starts from nothing and leaves Hajj as it was', async () => {
  const phone = await openApp({ path: 'guide/hajj/umrah/umrah-tawaf' });
  await tapCounter(2);
  await followLink(phone, TAWAF_PATH);
  await tapCounter(1);
  await followLink(phone, 'guide');
  await tap('Yeni umreye başla');
  await tap('Temizle ve başla');
  expect(screen.getByLabelText('Umre tavafı, Farz')).toBeVisible();

  await tap('Hac', 'radio');
  expect(screen.getByLabelText('Umre tavafı, Farz · 2 / 7 şavt')).toBeVisible();
});

describe('a voluntary tawaf', () => {
  beforeEach(async () => {
    await openApp({ path: 'guide' });
    await tap(/^Nafile tavaf/);
  });

  test('that was left is taken up where it stopped', async () => {
    await tapCounter(2);
    await tap('Geri');
    await tap('Nafile tavaf, 2 / 7 şavt');
    expect(screen.getByText('3. şavttasınız.')).toBeVisible();
  });

  test('ends with its prayer, and the next one starts from nothing', async () => {
    await tapCounter(7);
    await tap('Devam et');
    expect(heading('Tavaf namazı')).toBeVisible();
    await readAndTap('Tamamladım');
    await tap(/^Nafile tavaf/);
    expect(screen.getByText('1. şavttasınız.')).toBeVisible();
  });
});

test('a step can be kept among the notes, with its supplications', async () => {
  const { disk } = await openApp({ path: TAWAF_PATH });
  await tap('Notlara kaydet');
  expect(notesOnDisk(disk)).toMatchObject([
    { title: 'Umre tavafı', body: expect.stringContaining('Rabbenâ âtinâ') },
  ]);
});

test('the prohibitions of ihram are one tap from the guide', async () => {
  await openApp({ path: 'guide' });
  await tap(/^İhram yasakları/);
  expect(screen.getByText('Tırnak kesmek')).toBeVisible();
});

test('Kitaplık says where the pilgrim left off', async () => {
  await openApp({ path: TAWAF_PATH });
  await tapCounter(3);
  await tap('Geri');
  await tap('Kitaplık', 'tab');
  expect(screen.getByText('Umre · Umre tavafı · 3 / 7 şavt')).toBeVisible();
});

test.each([
  ['arafat', '2027-05-15T09:00+03:00', 1],
  ['arafat', '2027-05-16T01:00+03:00', 1],
  ['arafat', '2027-05-16T06:00+03:00', 0],
  ['konya', '2027-05-15T09:00+03:00', 0],
])('in %s at %s, Home has %i card about joined prayers', async (spot, now, cards) => {
  await openApp({ ...SPOTS[spot], now, guest: false });
  expect(screen.queryAllByText(/Akşam ile Yatsı'yı Müzdelife'de/)).toHaveLength(cards);
});
