import { screen } from '@testing-library/react-native';
import { loadBasmala, loadVerses } from '../../utils/quran/verses';
import { followLink, restart, tap } from '../support/app';
import { notesOnDisk } from '../support/notes';
import { handovers } from '../support/phone';
import { openReader, scrollToVerse } from '../support/quran';

test.each([
  ['heads Bakara', 2, 1],
  ['is only the first verse of Fâtiha', 1, 1],
  ['does not head Tevbe', 9, 0],
])('the basmala %s', async (_how, surah, count) => {
  await openReader(surah);
  expect(screen.queryAllByText(loadBasmala())).toHaveLength(count);
});

test('opening Bakara mounts only the verses near the screen', async () => {
  await openReader('2');
  expect(screen.getAllByTestId(/^verse-\d+$/).length).toBeLessThan(20);
});

test('verses that are rendered together show their meaning once, with their numbers', async () => {
  await openReader('2/183');
  expect(screen.getAllByText(loadVerses(2)[182].tr)).toHaveLength(1);
  expect(screen.getByText('183-184')).toBeOnTheScreen();
});

test('the verse that was scrolled to is where the surah opens after a restart', async () => {
  const phone = await openReader('2');
  await scrollToVerse(150);
  await restart(phone);
  await followLink(phone, 'quran/2');
  expect(await screen.findByTestId('verse-150')).toBeOnTheScreen();
});

test('a last verse that cannot reach the top stays the reading position', async () => {
  await openReader('2/286');
  await scrollToVerse(278);
  expect(screen.getByText('286. ayet')).toBeOnTheScreen();
});

test('text size and a hidden meaning outlive a restart', async () => {
  const phone = await openReader('112');
  const [{ arabic, tr }] = loadVerses(112);
  await tap('Okuma ayarları');
  await tap('Yazıyı büyüt');
  await tap('Türkçe meal', 'switch');
  await restart(phone);
  await followLink(phone, 'quran/112');
  expect(screen.getByText(arabic)).toHaveStyle({ fontSize: 31 });
  expect(screen.queryByText(tr)).toBeNull();
});

test('the next surah takes the place of this one', async () => {
  await openReader('113');
  await tap('Sonraki sure: Nâs');
  expect(screen.getByRole('heading', { name: 'Nâs' })).toBeOnTheScreen();
  await tap('Geri');
  expect(screen.queryByRole('heading', { name: 'Felak' })).toBeNull();
});

test('a verse is shared with its meaning and its place', async () => {
  const phone = await openReader('112');
  const { arabic, tr } = loadVerses(112)[3];
  await tap(/^4\. ayet/);
  await tap('Paylaş');

  expect(handovers(phone)).toEqual([{ to: 'share', text: `${arabic}\n\n${tr}\n\nİhlâs, 4. ayet` }]);
});

test('a verse is saved to notes under its place', async () => {
  const phone = await openReader('112');
  const { arabic, tr } = loadVerses(112)[3];
  await tap(/^4\. ayet/);
  await tap(/^Notlar/);
  expect(notesOnDisk(phone.disk)).toMatchObject([
    { title: 'İhlâs, 4. ayet', body: `${arabic}\n\n${tr}` },
  ]);
});

test.each([
  ['115', 'Sure bulunamadı'],
  ['abc', 'Sure bulunamadı'],
  ['112/99', '1. ayet'],
  ['112/abc', '1. ayet'],
])('the link to %s shows "%s"', async (place, words) => {
  await openReader(place);
  expect(screen.getByText(words)).toBeOnTheScreen();
});
