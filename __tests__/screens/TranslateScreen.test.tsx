import { fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_SENTENCE } from '../../dev/samples/speech';
import { followLink, openApp, pass, restart, tap } from '../support/app';
import { HOTEL, openSavedHotel } from '../support/hotel';
import { bodiesOnDisk } from '../support/notes';
import { requestsTo } from '../support/phone';
import { report } from '../support/speaker';
import { pause, QUIET, speech } from '../support/speechLevels';
import { holdAndSay, microphone, openTranslate, uploads } from '../support/translate';

test('a held turn outlasts a long pause, and keeps its direction', async () => {
  const phone = await openTranslate();
  await holdAndSay(phone, [...speech(2, QUIET), ...pause(4, QUIET), ...speech(2, QUIET)]);
  await holdAndSay(phone);
  expect(uploads(phone)).toEqual(['tr>ar', 'tr>ar']);
});

test('holding the button in silence sends nothing and says so', async () => {
  const phone = await openTranslate();
  await holdAndSay(phone, pause(5, QUIET));
  expect(uploads(phone)).toEqual([]);
  expect(screen.getByText(/^Konuşma duyulmadı/)).toBeOnTheScreen();
});

test('a tap that is over before the microphone opens says to hold the button', async () => {
  await holdAndSay(await openTranslate());
  const button = screen.getByRole('button', { name: 'Basılı tutup konuşun' });
  fireEvent(button, 'pressIn');
  fireEvent(button, 'pressOut');
  await pass();
  expect(screen.getByText(/Düğmeyi basılı tutun/)).toBeOnTheScreen();
});

test('a finger that lifted to answer the consent question opens no microphone', async () => {
  expect(microphone(await openTranslate()).open).toBe(false);
});

test('without consent the microphone is not even asked for', async () => {
  const phone = await openApp({ path: 'translate' });
  await holdAndSay(phone, []);
  await tap('Vazgeç');
  expect(phone.world.getState().microphone).toBe('unasked');
});

test('a translation that arrives after leaving is not spoken', async () => {
  const phone = await openTranslate();
  phone.services.backend.server.delayMs = 3000;
  await holdAndSay(phone);
  await tap('Geri');
  await pass(10_000);
  expect([phone.services.audio.played, microphone(phone).filesKept]).toEqual([[], 0]);
});

test('the latest translation is played again without asking the server', async () => {
  const phone = await openTranslate();
  await holdAndSay(phone);
  await report(phone, 'finished');
  await tap('Sesli oku');
  expect(phone.services.audio.played).toHaveLength(2);
  expect(requestsTo(phone, 'speak')).toHaveLength(1);
});

test('the transcript outlives a restart', async () => {
  const phone = await openTranslate();
  await holdAndSay(phone);
  await restart(phone);
  await followLink(phone, 'translate');
  expect(screen.getByText(SAMPLE_SENTENCE.ar)).toBeOnTheScreen();
});

test('a cleared transcript leaves the screen and the disk', async () => {
  const phone = await openTranslate();
  await holdAndSay(phone);
  await tap('Çevirileri sil');
  await tap('Sil');
  expect(screen.queryByText(SAMPLE_SENTENCE.ar)).toBeNull();
  expect(phone.disk.sqlite.exec('SELECT * FROM translations')).toEqual([]);
});

test('on a full disk the translation is shown, with a warning', async () => {
  const phone = await openTranslate();
  phone.disk.failWrites = true;
  await holdAndSay(phone);
  expect(screen.getByText(SAMPLE_SENTENCE.ar)).toBeOnTheScreen();
  expect(screen.getByText(/^Kaydedilemedi/)).toBeOnTheScreen();
});

test('a translation is saved to notes in both languages', async () => {
  const phone = await openTranslate();
  await holdAndSay(phone);
  await tap(/^Notlar/);
  expect(bodiesOnDisk(phone.disk)).toEqual([`${SAMPLE_SENTENCE.tr}\n\n${SAMPLE_SENTENCE.ar}`]);
});

test.each([
  [/^Urduca/, 'tr>ur'],
  [/^Türkçe/, 'ar>tr'],
])('choosing %s as the target translates %s', async (language, direction) => {
  const phone = await openTranslate();
  await tap('Çeviri dili: Arapça');
  await tap(language, 'radio');
  await holdAndSay(phone);
  expect(uploads(phone)).toEqual([direction]);
});

test('with no connection a ready phrase can still be shown full screen', async () => {
  await openApp({ path: 'translate', online: false });
  expect(screen.queryByRole('button', { name: 'Basılı tutup konuşun' })).toBeNull();
  await tap(/^Hazır cümleler/);
  await tap('En yakın eczane nerede?');
  expect(screen.getByText('أين أقرب صيدلية؟')).toHaveStyle({ fontSize: 50 });
});

test('the phrase that asks to call a number shows the duty number', async () => {
  await openApp({ path: 'phrases' });
  await tap('Lütfen bu numarayı arayın.');
  expect(screen.getByText('+966 50 000 0000')).toBeVisible();
});

test('the phrase that asks to be taken to a hotel shows the saved one', async () => {
  await followLink(await openSavedHotel(), 'phrases');
  await tap('Lütfen beni bu otele götürün.');
  expect(screen.getByText(HOTEL.name)).toBeVisible();
});

test('a transcript that cannot be read says so', async () => {
  const phone = await openApp();
  phone.disk.sqlite.exec('DROP TABLE translations');
  await followLink(phone, 'translate');
  expect(screen.getByText(/^Önceki çevirileriniz açılamadı/)).toBeOnTheScreen();
});
