import { QUESTION_LIMIT, type Turn, TURN_LIMIT, TURNS_SENT } from '../../api/contract';
import { startWithin } from '../text/characters';
import type { Instant } from '../time/zone';

export type ChatMessage = Turn & {
  id: string;
  /** A failed question got no answer. A failed answer was stopped before its end. */
  status: 'sent' | 'pending' | 'failed';
  createdAt: Instant;
};

export function isAskable(draft: string): boolean {
  const { length } = draft.trim();
  return length > 0 && length <= QUESTION_LIMIT;
}

/** What goes with a question, so that the assistant can follow the conversation. */
export function recentTurns(messages: ChatMessage[]): Turn[] {
  return messages
    .filter(({ role, status }) => role === 'assistant' || status === 'sent')
    .slice(-TURNS_SENT)
    .map(({ role, text }) => ({
      role,
      text: text.length > TURN_LIMIT ? startWithin(text, TURN_LIMIT) : text,
    }));
}

/** For when nothing waits for an answer any more, as after a restart. */
export function failPending(messages: ChatMessage[]): ChatMessage[] {
  return messages.map((message) =>
    message.status === 'pending' ? { ...message, status: 'failed' } : message,
  );
}
