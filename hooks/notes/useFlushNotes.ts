import { useCallback } from 'react';
import { useWrite } from '../useOverlays';
import { useStores } from '../useStores';

/** Writes whatever is still unsaved, and tells the pilgrim what to do if that fails. */
export function useFlushNotes(): () => void {
  const { notes } = useStores();
  const write = useWrite();
  return useCallback(() => void write(notes.flush()), [notes, write]);
}
