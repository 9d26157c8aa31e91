import { useEffect, useMemo } from 'react';
import type { Note } from '../../utils/notes/note';
import { foldNote, searchNotes } from '../../utils/notes/searchNotes';

const NOTES_PER_TURN = 25;

export function useNoteSearch(notes: Note[], query: string): Note[] {
  // Folding is most of a search's work. Done ahead in short turns, it does not fall on the first key.
  useEffect(() => {
    let timer = setTimeout(() => foldFrom(0));
    function foldFrom(start: number) {
      const end = start + NOTES_PER_TURN;
      notes.slice(start, end).forEach(foldNote);
      if (end < notes.length) timer = setTimeout(() => foldFrom(end));
    }
    return () => clearTimeout(timer);
  }, [notes]);

  return useMemo(() => searchNotes(notes, query), [notes, query]);
}
