import { characters, startWithin } from '../text/characters';
import type { NoteText } from './note';

/** In UTF-16 units, so an emoji counts as two or more. */
export const NOTE_LIMITS = { title: 100, body: 10_000 };

const COUNT_FROM_SHARE = 0.9;

export function isNearLimit(field: keyof NoteText, text: string): boolean {
  return text.length >= NOTE_LIMITS[field] * COUNT_FROM_SHARE;
}

function sharedStart(a: string[], b: string[]): number {
  const firstDifference = a.findIndex((character, index) => character !== b[index]);
  return firstDifference < 0 ? a.length : firstDifference;
}

/** Holds an edit to the limit. Only what it added is shortened, and `overflow` is what was left out. */
export function fitEdit(before: string, after: string, limit: number) {
  if (after.length <= limit) return { text: after, overflow: '' };

  const old = characters(before);
  const edited = characters(after);
  const start = sharedStart(old, edited);
  const end =
    edited.length - sharedStart(old.slice(start).reverse(), edited.slice(start).reverse());

  const head = edited.slice(0, start).join('');
  const added = edited.slice(start, end).join('');
  const tail = edited.slice(end).join('');
  const kept = startWithin(added, limit - head.length - tail.length);
  return { text: head + kept + tail, overflow: added.slice(kept.length) };
}

/** As many notes as the text needs. A title that is too long is also kept whole, in the body. */
export function splitIntoNotes(text: NoteText): NoteText[] {
  const title = startWithin(text.title, NOTE_LIMITS.title);
  let rest = title === text.title ? text.body : `${text.title}\n${text.body}`;
  const notes = [];
  do {
    // A letter under thousands of accents is longer than a note, and has to be split.
    const body = startWithin(rest, NOTE_LIMITS.body) || rest.slice(0, NOTE_LIMITS.body);
    notes.push({ title, body });
    rest = rest.slice(body.length);
  } while (rest !== '');
  return notes;
}
