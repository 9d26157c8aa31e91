import { useIsFocused } from '@react-navigation/native';
import { useMemo, useSyncExternalStore } from 'react';
import { hasFailedWrite } from '../../stores/notes/notesStore';
import { listedNotes } from '../../utils/notes/note';
import { useStores } from '../useStores';

const ignoreChanges = () => () => undefined;

/** While the editor covers the list, the list does not follow what is typed. */
export function useNoteList() {
  const store = useStores().notes;
  const subscribe = useIsFocused() ? store.subscribe : ignoreChanges;
  const state = useSyncExternalStore(subscribe, store.getState);
  const notes = useMemo(() => listedNotes(state.byId.values()), [state.byId]);
  return { notes, writeFailed: hasFailedWrite(state) };
}
