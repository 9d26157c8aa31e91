import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoteList } from '../components/notes/NoteList';
import { NotesLoading } from '../components/notes/NotesLoading';
import { Button } from '../components/ui/Button';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { SearchField } from '../components/ui/SearchField';
import { useNewNote } from '../hooks/notes/useNewNote';
import { useNoteList } from '../hooks/notes/useNoteList';
import { useNotesLoaded } from '../hooks/notes/useNotesLoaded';
import { useShareNotes } from '../hooks/notes/useShareNotes';

export function NotesScreen() {
  const { t } = useTranslation();
  const { notes, writeFailed } = useNoteList();
  const newNote = useNewNote();
  const share = useShareNotes();
  const [typed, setTyped] = useState('');
  const hasNotes = notes.length > 0;
  const query = useDeferredValue(typed.trim());
  // Deleting the last note takes the search field away, and its words must not hide the next one.
  if (!hasNotes && typed !== '') setTyped('');
  if (!useNotesLoaded()) return <NotesLoading />;

  return (
    <Screen
      title={t('features.Notes.title')}
      scroll={false}
      action={
        hasNotes && (
          <IconButton
            icon="share-variant-outline"
            label={t('notes.shareAll')}
            onPress={() => share(notes)}
          />
        )
      }
      pinned={
        hasNotes && <SearchField label={t('notes.search')} value={typed} onChangeText={setTyped} />
      }
      footer={!query && <Button icon="plus" label={t('notes.new')} onPress={newNote} />}
    >
      <NoteList notes={notes} query={query} writeFailed={writeFailed} />
    </Screen>
  );
}
