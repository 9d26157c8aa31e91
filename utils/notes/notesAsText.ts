import { filledItems } from './checklist';
import type { Note } from './note';

function noteAsText({ title, body, isChecklist }: Note): string {
  const lines = isChecklist
    ? filledItems(body).map(({ text, done }) => `${done ? '☑' : '☐'} ${text}`)
    : [body];
  return [title, ...lines].join('\n').trim();
}

export function notesAsText(notes: Note[]): string {
  return notes.map(noteAsText).join('\n\n———\n\n');
}
