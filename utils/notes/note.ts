import type { Instant } from '../time/zone';
import { filledItems } from './checklist';

export type NoteText = { title: string; body: string };

export type Note = NoteText & {
  id: string;
  /** Each line of the body is then an item. */
  isChecklist: boolean;
  isPinned: boolean;
  createdAt: Instant;
  updatedAt: Instant;
};

export type NoteChange = Partial<Pick<Note, 'title' | 'body' | 'isChecklist' | 'isPinned'>>;

export function blankNote(id: string, now: Instant): Note {
  return {
    id,
    title: '',
    body: '',
    isChecklist: false,
    isPinned: false,
    createdAt: now,
    updatedAt: now,
  };
}

/** Only a change to the words counts as an edit, so unpinning puts a note back where it was. */
export function changedNote(note: Note, change: NoteChange, now: Instant): Note {
  const next = { ...note, ...change };
  return next.title === note.title && next.body === note.body ? next : { ...next, updatedAt: now };
}

export function isEmptyNote({ title, body, isChecklist }: Note): boolean {
  if (title.trim() !== '') return false;
  return isChecklist ? filledItems(body).length === 0 : body.trim() === '';
}

/** Pinned notes first, then by last edit. Empty ones are left out. */
export function listedNotes(notes: Iterable<Note>): Note[] {
  return [...notes]
    .filter((note) => !isEmptyNote(note))
    .sort((a, b) => Number(b.isPinned) - Number(a.isPinned) || b.updatedAt - a.updatedAt);
}
