import { nanoid } from 'nanoid/non-secure';
import { createStore } from 'zustand/vanilla';
import { deleteMessages, loadMessages, saveMessages } from '../../database/chatMessages';
import type { Failure, Reply } from '../../services/backend';
import { withoutMarkdown } from '../../utils/assistant/answerText';
import {
  type ChatMessage,
  failPending,
  isAskable,
  recentTurns,
} from '../../utils/assistant/chatMessage';
import type { StoreDeps } from '../storeDeps';
import type { GuestBackend } from './guestBackend';

type ChatState = {
  history: 'unread' | 'read' | 'unreadable';
  messages: ChatMessage[];
  /** Kept here, so that leaving the screen does not lose it. */
  draft: string;
  /** The answer so far, or null while none is awaited. */
  arriving: string | null;
  /** Why the last question failed. */
  failure: Failure | null;
  saveFailed: boolean;
};

export function createChatStore(deps: StoreDeps & { guestBackend: GuestBackend }) {
  const { services, database, guestBackend } = deps;
  const store = createStore<ChatState>(() => ({
    history: 'unread',
    messages: [],
    draft: '',
    arriving: null,
    failure: null,
    saveFailed: false,
  }));
  let awaited: AbortController | null = null;

  async function load() {
    if (store.getState().history === 'read') return;
    await loadMessages(database).then(
      (saved) => store.setState({ history: 'read', messages: failPending(saved) }),
      () => store.setState({ history: 'unreadable' }),
    );
  }

  /** After a failed write the disk may lack any message, so all of them are written. */
  function save(changed: ChatMessage[] = []) {
    const { messages, saveFailed } = store.getState();
    saveMessages(database, saveFailed ? messages : changed).then(
      () => {
        if (saveFailed) store.setState({ saveFailed: false });
      },
      () => store.setState({ saveFailed: true }),
    );
  }

  /** Puts a question, and its answer if it has one, at the end of the conversation. */
  function putLast(last: ChatMessage[], change: Partial<ChatState>) {
    const earlier = store.getState().messages.filter(({ id }) => id !== last[0]?.id);
    store.setState({ ...change, messages: [...earlier, ...last] });
    save(last);
  }

  function settle(question: ChatMessage, reply: Reply<string>) {
    const failure = reply.ok ? null : reply.failure;
    const text = withoutMarkdown(reply.ok ? reply.value : (store.getState().arriving ?? ''));
    // Half an answer can mislead, so it is kept only if the pilgrim stopped it.
    if (text === '' || (failure && failure !== 'cancelled')) {
      putLast([{ ...question, status: 'failed' }], { arriving: null, failure });
      return;
    }
    const answer: ChatMessage = {
      id: nanoid(),
      role: 'assistant',
      text,
      status: reply.ok ? 'sent' : 'failed',
      createdAt: services.clock.now(),
    };
    putLast([{ ...question, status: 'sent' }, answer], { arriving: null });
  }

  /** Given the id of a failed question, it asks that one again in place of adding another. */
  async function ask(typed: string, id = nanoid()) {
    if (awaited || !isAskable(typed)) return;
    const call = new AbortController();
    awaited = call;
    const { messages, draft } = store.getState();
    const text = typed.trim();
    const createdAt = services.clock.now();
    const question: ChatMessage = { id, role: 'user', text, status: 'pending', createdAt };
    putLast([question], { draft: draft === typed ? '' : draft, arriving: '', failure: null });

    const onDelta = (delta: string) =>
      store.setState(({ arriving }) => ({ arriving: (arriving ?? '') + delta }));
    const turns = recentTurns(messages);
    const reply = await guestBackend.ask({ question: text, turns, onDelta }, call.signal);
    if (awaited !== call) return;
    awaited = null;
    settle(question, reply);
  }

  /** Drops the awaited answer, and writes nothing more about it. */
  function abandon() {
    awaited?.abort();
    awaited = null;
    store.setState(({ messages }) => ({ messages: failPending(messages), arriving: null }));
  }

  /** If the write fails, this rejects and the conversation stays. */
  async function clear() {
    abandon();
    await deleteMessages(database);
    store.setState({ messages: [], failure: null, saveFailed: false });
  }

  return {
    ...store,
    load,
    ask,
    abandon,
    clear,
    saveAgain: () => save(),
    stop: () => awaited?.abort(),
    setDraft: (draft: string) => store.setState({ draft }),
  };
}
