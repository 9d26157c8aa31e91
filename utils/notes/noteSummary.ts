import { startWithin } from '../text/characters';
import { filledItems } from './checklist';
import type { Note } from './note';
import { firstMatch } from './searchNotes';

export const PREVIEW_LINES = 2;
/** More than two lines of a card can show. */
const LONGEST_LINE = 160;
const WORDS_BEFORE_MATCH = 5;

function fromMatch(line: string, query: string): string {
  const words = line.split(' ');
  const start = firstMatch(words, query) - WORDS_BEFORE_MATCH;
  return start > 0 ? `… ${words.slice(start).join(' ')}` : line;
}

/** A checklist's card shows what is still to do before what is done. */
function linesOf({ body, isChecklist }: Note): string[] {
  const items = filledItems(body);
  if (isChecklist) items.sort((a, b) => Number(a.done) - Number(b.done));
  return items.map(({ text }) => text.trim());
}

/** The title, or else the first line. */
export function noteHeading({ title, body }: Note): string {
  return startWithin(title.trim() || (filledItems(body)[0]?.text.trim() ?? ''), LONGEST_LINE);
}

/** The paragraphs under a card's heading. In a search they begin where the query was found. */
export function notePreview(note: Note, query: string): string[] {
  const heading = noteHeading(note);
  const lines = linesOf(note).filter((line) => line !== heading);
  const rest = lines.slice(firstMatch(lines, query));
  return (note.isChecklist ? [rest.join(' · ')] : rest.slice(0, PREVIEW_LINES))
    .filter(Boolean)
    .map((line) => startWithin(fromMatch(line, query), LONGEST_LINE));
}

/** `3 / 12`. Null unless the note is a checklist with items. */
export function noteProgress({ body, isChecklist }: Note): string | null {
  const items = isChecklist ? filledItems(body) : [];
  return items.length > 0 ? `${items.filter(({ done }) => done).length} / ${items.length}` : null;
}
