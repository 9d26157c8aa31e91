import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { MINUTE_MS } from '../../constants/time';
import { useFlushNotes } from '../../hooks/notes/useFlushNotes';
import { useNoteSearch } from '../../hooks/notes/useNoteSearch';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import type { Note } from '../../utils/notes/note';
import { dayAt } from '../../utils/time/calendarDay';
import { Banner } from '../ui/Banner';
import { List } from '../ui/List';
import { NoteCard } from './NoteCard';
import { NoteStarters } from './NoteStarters';

type NoteListProps = { notes: Note[]; query: string; writeFailed: boolean };

export const NoteList = memo(function NoteList({ notes, query, writeFailed }: NoteListProps) {
  const { t } = useTranslation();
  const flush = useFlushNotes();
  const today = dayAt(useNow(MINUTE_MS), useServices().clock.zone());
  const found = useNoteSearch(notes, query);

  const failure = (
    <Banner
      tone="fault"
      icon="alert-circle"
      message={t('notes.unsavedInList')}
      actions={[{ label: t('common.retry'), onPress: flush }]}
    />
  );

  return (
    <List
      data={found}
      keyExtractor={(note) => note.id}
      renderItem={({ item }) => <NoteCard note={item} query={query} today={today} />}
      ListHeaderComponent={writeFailed ? failure : null}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={query ? <Banner icon="magnify" message={t('common.noMatch')} /> : null}
      ListFooterComponent={query ? null : <NoteStarters notes={notes} />}
      ListFooterComponentStyle={notes.length > 0 && styles.footer}
    />
  );
});

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.md },
  footer: { paddingTop: SPACE.xxl },
});
