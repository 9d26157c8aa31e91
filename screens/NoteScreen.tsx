import type { StaticScreenProps } from '@react-navigation/native';
import { NoteEditor } from '../components/notes/NoteEditor';
import { NotesLoading } from '../components/notes/NotesLoading';
import { useNotesLoaded } from '../hooks/notes/useNotesLoaded';
import type { NoteParams } from '../utils/notes/startNote';

/** There is no editor until the notes have loaded, so a blank one can never replace a note. */
export function NoteScreen({ route: { params } }: StaticScreenProps<NoteParams>) {
  return useNotesLoaded() ? <NoteEditor key={params.id} {...params} /> : <NotesLoading />;
}
