import { act, screen } from '@testing-library/react-native';
import { SAMPLE_SENTENCE } from '../../dev/samples/speech';
import { followLink, openApp, pass, tap, turnKnobs } from '../support/app';
import { handovers } from '../support/phone';
import { report } from '../support/speaker';
import { CROWD, QUIET, speech, twentySecondSentence } from '../support/speechLevels';
import { microphone, say, startConversation, uploads } from '../support/translate';

const CLOSED = { open: false, filesKept: 0 };

test('the target is Arabic by default', async () => {
  await openApp({ path: 'translate' });
  expect(screen.getByRole('button', { name: 'Çeviri dili: Arapça' })).toBeOnTheScreen();
});

test.each([
  ['in quiet', QUIET],
  ['over a crowd', CROWD],
])('a 20-second sentence is translated whole %s', async (_where, surroundings) => {
  const phone = await startConversation();
  const levels = twentySecondSentence(surroundings);
  await say(phone, levels.slice(0, -1));
  expect(uploads(phone)).toEqual([]);
  await say(phone, levels.slice(-1));
  expect(uploads(phone)).toEqual(['tr>ar']);
  expect(screen.getByText(SAMPLE_SENTENCE.ar)).toHaveStyle({ writingDirection: 'rtl' });
});

test('a turn is translated and spoken with the microphone closed, and then reversed', async () => {
  const phone = await startConversation();
  phone.services.backend.server.delayMs = 1000;
  await say(phone);
  expect(screen.getByText('Çevriliyor')).toBeOnTheScreen();
  await pass(2000);
  expect(screen.getByText('Çeviri okunuyor')).toBeOnTheScreen();
  expect(microphone(phone)).toEqual(CLOSED);

  await report(phone, 'finished');
  await say(phone);
  expect(uploads(phone)).toEqual(['tr>ar', 'ar>tr']);
});

test.each([5, 100])('%d s of silence sends nothing and keeps the direction', async (seconds) => {
  const phone = await startConversation();
  await pass(seconds * 1000);
  expect(uploads(phone)).toEqual([]);
  expect(screen.getByText('Türkçe dinleniyor')).toBeOnTheScreen();
});

test('when the server hears no speech, the same speaker goes again', async () => {
  const phone = await startConversation();
  phone.services.backend.server.failure = 'noSpeech';
  await say(phone);
  await say(phone);
  expect(uploads(phone)).toEqual(['tr>ar', 'tr>ar']);
  expect(screen.getByText('Konuşma duyulmadı')).toBeOnTheScreen();
});

test('one tap switches the speaker, and another ends the turn', async () => {
  const phone = await startConversation();
  await tap('Dillerin yerini değiştir');
  await say(phone, [QUIET.noise, ...speech(2, QUIET)]);
  await tap('Çevir');
  await pass(100);
  expect(uploads(phone)).toEqual(['ar>tr']);
});

test.each([
  ['ending it', () => tap('Bitir')],
  ['leaving', () => tap('Geri')],
  ['opening another screen', (phone) => followLink(phone, 'phrases')],
  ['backgrounding', (phone) => turnKnobs(phone, { active: false })],
  ['a call', (phone) => say(phone, [null])],
  [
    'the adhan',
    ({ services }) =>
      act(async () => services.audio.play({ source: { asset: 1 } }, { onEnd() {} })),
  ],
  ['minutes of silence', () => pass(200_000)],
])('%s closes the microphone of a conversation', async (_how, action) => {
  const phone = await startConversation();
  await pass(1000);
  expect(microphone(phone).open).toBe(true);
  await action(phone);
  await turnKnobs(phone, { active: true });
  await pass(1000);
  expect(microphone(phone)).toEqual(CLOSED);
  expect(phone.services.device.isKeptAwake()).toBe(false);
});

test('a failed translation shows the error and keeps the microphone closed', async () => {
  const phone = await startConversation();
  phone.services.backend.server.failure = 'unavailable';
  await say(phone);
  await pass(5000);
  expect(screen.getByText('Hizmet şu an kullanılamıyor')).toBeOnTheScreen();
  expect(microphone(phone)).toEqual(CLOSED);
});

test("a denied microphone stays closed, with a way to the phone's settings", async () => {
  const phone = await startConversation({ answer: 'blocked' });
  await tap('Telefon ayarlarını aç');
  expect(handovers(phone)).toMatchObject([{ to: 'settings' }]);
  expect(microphone(phone)).toEqual(CLOSED);
});
