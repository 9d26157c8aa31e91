import { toWesternDigits } from '../text/digits';
import { fold } from '../text/fold';
import type { Note } from './note';

/** An iPhone types curly quotes, while pasted text often has straight ones. */
function plain(text: string): string {
  return toWesternDigits(fold(text)).replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

/** The text a second time without hyphens and apostrophes, so that "kuran" finds "Kur'an". */
function searchable(text: string): string {
  const written = plain(text);
  const joined = written.replace(/['-]/g, '');
  return joined.length === written.length ? written : `${written}\n${joined}`;
}

/** An edit makes a new note object, so each version is folded once. */
const foldedNotes = new WeakMap<Note, string>();

function searchableNote(note: Note): string {
  const text = foldedNotes.get(note) ?? searchable(`${note.title}\n${note.body}`);
  foldedNotes.set(note, text);
  return text;
}

function searchWords(query: string): string[] {
  return plain(query).split(/\s+/).filter(Boolean);
}

/** The notes that have every word of the query, in the title or the body. */
export function searchNotes(notes: Note[], query: string): Note[] {
  const words = searchWords(query);
  return notes.filter((note) => words.every((word) => searchableNote(note).includes(word)));
}

/** The index of the first piece that has a word of the query, or 0 if none has. */
export function firstMatch(pieces: string[], query: string): number {
  const words = searchWords(query);
  const index = pieces.findIndex((piece) => words.some((word) => searchable(piece).includes(word)));
  return Math.max(0, index);
}
