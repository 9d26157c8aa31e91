import type { assistant as turkish } from '../tr/assistant';

export const assistant: typeof turkish = {
  empty: {
    title: 'Ask what is on your mind',
    message: 'Hajj, Umrah, prayer, supplication or travel.',
  },
  notice: "AI can be wrong. Confirm religious rulings with your group's guide.",
  suggested: 'You could ask',
  suggestions: {
    umrah: 'How is Umrah performed?',
    ihram: 'What is forbidden in ihram?',
    tawaf: 'What is recited in tawaf?',
    packing: 'What should I pack?',
  },
  question: 'Your question',
  placeholder: 'Type a question',
  tooLong: '{{length}} · Shorten your question',
  send: 'Send',
  stop: 'Stop',
  answering: 'Writing an answer',
  stopped: 'Stopped before the end',
  failed: 'Failed to get an answer',
  unreadable: 'Your earlier conversation could not be opened. Nothing was deleted.',
  clearAll: 'Clear the conversation',
  clear: {
    title: 'Clear the conversation?',
    message: 'Every question and answer is deleted from your phone. What you saved to notes stays.',
    confirmLabel: 'Clear',
  },
};
