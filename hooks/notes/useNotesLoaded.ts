import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../useStores';

/** Notes are read from the disk when a screen first needs them. */
export function useNotesLoaded(): boolean {
  const { notes } = useStores();
  useEffect(() => void notes.load(), [notes]);
  return useStore(notes, ({ loading }) => loading === 'done');
}
