import { toWesternDigits } from '../text/digits';
import { fold } from '../text/fold';
import type { Note } from './note';

/** An iPhone types curly quotes, while pasted text often has straight ones. */
function plain(text: string): string {
  return toWesternDigits(fold(text)).replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

/** As written, and without hyphens and apostrophes, so that "kuran" finds "Kur'an". */
function spellings(text: string): string[] {
  const written = plain(text);
  return [written, written.replace(/['-]/g, '')];
}

/** An edit makes a new note object, so each version is folded once. */
const foldedNotes = new WeakMap<Note, string>();

export function foldNote(note: Note): string {
  const text = foldedNotes.get(note) ?? spellings(`${note.title}\n${note.body}`).join('\n');
  foldedNotes.set(note, text);
  return text;
}

function searchWords(query: string): string[] {
  return plain(query).split(/\s+/).filter(Boolean);
}

/** The notes that have every word of the query, in the title or the body. */
export function searchNotes(notes: Note[], query: string): Note[] {
  const words = searchWords(query);
  return notes.filter((note) => words.every((word) => foldNote(note).includes(word)));
}

/** Which of these lines or words is the first to have the query's first word, or 0 if none has. */
export function firstMatch(pieces: string[], query: string): number {
  const [word] = searchWords(query);
  if (!word) return 0;
  const text = spellings(pieces.join('\n')).find((spelling) => spelling.includes(word)) ?? '';
  return text.slice(0, text.indexOf(word)).split('\n').length - 1;
}
