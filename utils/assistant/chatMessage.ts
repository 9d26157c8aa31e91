import { QUESTION_LIMIT, type Turn, TURN_LIMIT, TURNS_SENT } from '../../api/contract';
import type { Instant } from '../time/zone';

export type ChatMessage = Turn & {
  id: string;
  /** A failed question got no answer. A failed answer was stopped before its end. */
  status: 'sent' | 'pending' | 'failed';
  createdAt: Instant;
};

const HALF_AN_EMOJI = /[\ud800-\udbff]$/;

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
      text: text.slice(0, TURN_LIMIT).replace(HALF_AN_EMOJI, ''),
    }));
}

/** For when nothing waits for an answer any more, as after a restart. */
export function failPending(messages: ChatMessage[]): ChatMessage[] {
  return messages.map((message) =>
    message.status === 'pending' ? { ...message, status: 'failed' } : message,
  );
}
