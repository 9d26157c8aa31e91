import { screen } from '@testing-library/react-native';
import { followLink, openApp, pass, restart, tap, turnKnobs, type } from '../support/app';
import { openReader, recited } from '../support/quran';
import { report } from '../support/speaker';

const loadedSurahs = () =>
  Object.keys(require.cache).flatMap((file) => /assets.quran.(\d+)\.json$/.exec(file)?.[1] ?? []);

test('no surah is loaded until it is opened', async () => {
  await openApp({ path: 'quran' });
  await type('Sure ara', 'tevbe');
  expect(loadedSurahs()).toEqual([]);
  await tap('9. Tevbe, 129 ayet');
  expect(loadedSurahs()).toEqual(['9']);
});

test('a pilgrim opens a surah, plays, skips, goes offline, restarts and resumes', async () => {
  const phone = await openApp({ path: 'quran' });
  await type('Sure ara', 'yasin');
  await tap('36. Yâsîn, 83 ayet');
  await tap('Dinle');
  await report(phone, 'finished');
  await tap('Sonraki ayet');
  expect(recited(phone)).toEqual(['001001', '036001', '036002']);
  expect(screen.getByTestId('recited-2')).toBeOnTheScreen();

  await turnKnobs(phone, { online: false });
  expect(screen.getByText('Ses için bağlantı gerekli')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Dinle' })).toBeDisabled();
  expect(phone.services.audio.sounding()).toBeNull();

  await restart(phone);
  await turnKnobs(phone, { online: true });
  await followLink(phone, 'quran');
  await tap('Okumaya devam et: Yâsîn, 2. ayet');
  await tap('Dinle');
  expect(phone.services.audio.sounding()).toEqual({
    source: { url: `${phone.services.operator.recitationUrl}/Alafasy_128kbps/036002.mp3` },
    nextUrl: expect.stringContaining('036003.mp3'),
    caption: { title: 'Yâsîn, 2. ayet', artist: 'Mişari el-Afasi' },
  });
});

test('112:4 and then 114:6 each play once and stop', async () => {
  const phone = await openReader('112');
  await tap(/^4\. ayet/);
  await tap('Bu ayetten dinle');
  await report(phone, 'finished');
  await followLink(phone, 'quran/114/6');
  await tap('Dinle');
  await report(phone, 'finished');
  await pass(60_000);

  expect(recited(phone)).toEqual(['112004', '114006']);
  expect(phone.services.audio.sounding()).toBeNull();
});

test('"2:255" goes to the verse', async () => {
  await openApp({ path: 'quran' });
  await type('Sure ara', '2:255');
  await tap('2. Bakara, 255. ayete git');
  expect(await screen.findByTestId('verse-255')).toBeOnTheScreen();
});

test('a search for a verse past the end says how many there are', async () => {
  await openApp({ path: 'quran' });
  await type('Sure ara', '2:300');
  expect(screen.getByText('300. ayet yok; bu sure 286 ayettir')).toBeOnTheScreen();
});
