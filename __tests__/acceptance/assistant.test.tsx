import { screen } from '@testing-library/react-native';
import { openApp, pass, followLink, restart, tap, turnKnobs, type } from '../support/app';
import { notesOnDisk } from '../support/notes';
import { handovers, requestsTo } from '../support/phone';
import { redrawnBy } from '../support/redrawn';

const QUESTION = 'Tavaf kaç şavttır?';
const ANSWER = /^Bu bir örnek yanıttır/;
const FAILED = 'Yanıt alınamadı';

async function askFirstQuestion({ online = true, ...server } = {}) {
  const phone = await openApp({ path: 'assistant', online });
  Object.assign(phone.services.backend.server, server);
  await type('Sorunuz', QUESTION);
  await tap('Gönder');
  await tap('Kabul ediyorum');
  return phone;
}

describe('a question sent with no network', () => {
  test('is shown as failed, with its text and the reason', async () => {
    await askFirstQuestion({ online: false });
    for (const words of [QUESTION, FAILED, 'Bağlantı yok'])
      expect(screen.getByText(words)).toBeVisible();
  });

  test('is answered by a retry once online, and is not doubled', async () => {
    const phone = await askFirstQuestion({ online: false });
    await turnKnobs(phone, { online: true });
    await tap('Tekrar dene');
    expect(screen.getByText(ANSWER)).toBeVisible();
    expect(screen.getAllByText(QUESTION)).toHaveLength(1);
    expect(screen.queryByText(FAILED)).toBeNull();
  });
});

test('without consent nothing is sent, and the question stays in its field', async () => {
  const phone = await openApp({ path: 'assistant' });
  await type('Sorunuz', QUESTION);
  await tap('Gönder');
  await tap('Vazgeç');
  expect(requestsTo(phone, 'ask')).toEqual([]);
  expect(screen.getByLabelText('Sorunuz')).toHaveDisplayValue(QUESTION);
});

test('a suggested question is answered, with the notice about rulings', async () => {
  await openApp({ path: 'assistant' });
  await tap('Umre nasıl yapılır?');
  await tap('Kabul ediyorum');
  expect(screen.getByText(ANSWER)).toBeVisible();
  expect(screen.getByText(/din görevlinize/)).toBeVisible();
});

test('a question left pending by a restart has failed, and its retry needs no new consent', async () => {
  const phone = await askFirstQuestion({ delayMs: 5000 });
  await restart(phone);
  await followLink(phone, 'assistant');
  expect(screen.getByText(FAILED)).toBeVisible();
  await tap('Tekrar dene');
  await pass(5000);
  expect(screen.getByText(ANSWER)).toBeVisible();
});

test('a refused code asks for the new one, and keeps the question', async () => {
  await askFirstQuestion({ codes: ['5555666677778888'] });
  await tap('Yeni kodu gir');
  await type('16 haneli kod', '5555 6666 7777 8888');
  await tap('Devam et');
  expect(screen.getByText(/^Yeni kodunuz kaydedildi/)).toBeVisible();
  await tap('Tekrar dene');
  expect(screen.getByText(QUESTION)).toBeVisible();
  expect(screen.getByText(ANSWER)).toBeVisible();
});

test('a question over 1,000 characters is kept whole, and cannot be sent', async () => {
  await openApp({ path: 'assistant' });
  await type('Sorunuz', 'a'.repeat(1001));
  expect(screen.getByText('1.001 / 1.000 · Sorunuzu kısaltın')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Gönder' })).toBeDisabled();
});

test('an answer can be copied', async () => {
  const phone = await askFirstQuestion();
  await tap('Kopyala');
  expect(handovers(phone)).toEqual([{ to: 'clipboard', text: expect.stringMatching(ANSWER) }]);
});

test('an answer can be saved as a note under its question', async () => {
  const phone = await askFirstQuestion();
  await tap('Notlara kaydet');
  expect(notesOnDisk(phone.disk)).toMatchObject([
    { title: QUESTION, body: expect.stringMatching(ANSWER) },
  ]);
});

test('clearing the conversation brings the suggestions back', async () => {
  await askFirstQuestion();
  await tap('Sohbeti temizle');
  await tap('Temizle');
  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(screen.getByText('Umre nasıl yapılır?')).toBeVisible();
});

test('typing does not render the conversation again', async () => {
  await askFirstQuestion();
  const redrawn = await redrawnBy(() => type('Sorunuz', 'S'));
  expect(redrawn.includes(screen.getByLabelText('Sorunuz'))).toBe(true);
  expect(redrawn.includes(screen.getByText(ANSWER))).toBe(false);
});
