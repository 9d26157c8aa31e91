import type { notes as turkish } from '../tr/notes';

export const notes: typeof turkish = {
  saveTo: 'Save to notes',
  write: 'Write a note',
  added: 'Added to your notes',
};
