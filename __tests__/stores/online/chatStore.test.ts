import { loadMessages } from '../../../database/chatMessages';
import { createChatStore } from '../../../stores/online/chatStore';
import { createDatabase } from '../../support/disk';
import { createPhone, settle } from '../../support/phone';

/** A chat whose answers the test writes, through `calls`. */
async function openChat() {
  const { services, disk } = await createPhone();
  const database = await createDatabase(disk);
  const calls = [];
  const ask = (request, signal) =>
    new Promise((finish) => {
      calls.push({ ...request, signal, finish });
      signal.addEventListener('abort', () => finish({ ok: false, failure: 'cancelled' }));
    });
  const chat = createChatStore({ services, database, guestBackend: { ask } });
  await chat.load();

  async function saved() {
    await settle();
    return (await loadMessages(database)).map(({ text, status }) => `${text}: ${status}`);
  }

  async function exchange(question, answer, id = undefined) {
    chat.ask(question, id);
    calls.at(-1).finish(answer ? { ok: true, value: answer } : { ok: false, failure: 'slow' });
    await settle();
  }

  return { chat, calls, disk, saved, exchange };
}

test('a question goes with the turns before it', async () => {
  const { calls, exchange } = await openChat();
  await exchange('Tavaf?', 'Yedi');
  await exchange(" Sa'y? ", 'Yine yedi');
  expect(calls[1]).toMatchObject({
    question: "Sa'y?",
    turns: [{ text: 'Tavaf?' }, { text: 'Yedi' }],
  });
});

test('a double tap asks once', async () => {
  const { chat, saved } = await openChat();
  chat.ask('Tavaf?');
  chat.ask('Tavaf?');
  expect(await saved()).toEqual(['Tavaf?: pending']);
});

test('an older question that is asked again moves to the end', async () => {
  const { chat, exchange, saved } = await openChat();
  await exchange('Tavaf?', null);
  await exchange("Sa'y?", 'Yine yedi');
  await exchange('Tavaf?', 'Yedi', chat.getState().messages[0].id);
  expect(await saved()).toEqual(["Sa'y?: sent", 'Yine yedi: sent', 'Tavaf?: sent', 'Yedi: sent']);
});

test.each([
  ['Yedi', ['Tavaf?: sent', 'Yedi: failed']],
  ['', ['Tavaf?: failed']],
])('stopping after "%s" keeps %j', async (arrived, kept) => {
  const { chat, calls, saved } = await openChat();
  chat.ask('Tavaf?');
  calls[0].onDelta(arrived);
  chat.stop();
  expect(await saved()).toEqual(kept);
});

test('half an answer that broke off is dropped, and its question has failed', async () => {
  const { chat, calls, saved } = await openChat();
  chat.ask('Tavaf?');
  calls[0].onDelta('Yedi');
  calls[0].finish({ ok: false, failure: 'slow' });
  expect(await saved()).toEqual(['Tavaf?: failed']);
});

test('clearing while an answer arrives ends the call, and nothing comes back', async () => {
  const { chat, calls, saved } = await openChat();
  chat.ask('Tavaf?');
  calls[0].onDelta('Yedi');
  await chat.clear();
  expect(calls[0].signal.aborted).toBe(true);
  expect(await saved()).toEqual([]);
});

test('on a full disk the answer still shows, and is saved once there is room', async () => {
  const { chat, disk, exchange, saved } = await openChat();
  disk.failWrites = true;
  await exchange('Tavaf?', 'Yedi');
  expect(chat.getState()).toMatchObject({ saveFailed: true, messages: [{}, { text: 'Yedi' }] });

  disk.failWrites = false;
  chat.saveAgain();
  expect(await saved()).toEqual(['Tavaf?: sent', 'Yedi: sent']);
  expect(chat.getState().saveFailed).toBe(false);
});
