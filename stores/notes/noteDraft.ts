import type { Clock } from '../../services/clock';
import { changedNote, isEmptyNote, type Note, type NoteChange } from '../../utils/notes/note';
import type { NotesStore } from './notesStore';

export type SaveStatus = 'untouched' | 'saving' | 'saved' | 'failed';

/** One note as its editor sees it. If the store has none with its id, it begins as `start`. */
export function openNoteDraft(start: Note, notes: NotesStore, clock: Clock) {
  const note = () => notes.getState().byId.get(start.id) ?? start;

  function status(): SaveStatus {
    const nothingToKeep = note() === start || isEmptyNote(note());
    return notes.getState().unsaved.get(start.id) ?? (nothingToKeep ? 'untouched' : 'saved');
  }

  return {
    isNew: note() === start,
    note,
    status,
    change: (change: NoteChange) => notes.put(changedNote(note(), change, clock.now())),
  };
}

export type NoteDraft = ReturnType<typeof openNoteDraft>;
