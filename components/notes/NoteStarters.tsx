import { useTranslation } from 'react-i18next';
import { NOTE_STARTERS } from '../../constants/noteStarters';
import { useNewNote } from '../../hooks/notes/useNewNote';
import type { Note } from '../../utils/notes/note';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

type NoteStartersProps = { notes: Note[] };

/** The empty state. Once there are notes, the starters not yet used stay at the foot of the list. */
export function NoteStarters({ notes }: NoteStartersProps) {
  const { t } = useTranslation();
  const newNote = useNewNote();
  const rows = NOTE_STARTERS.flatMap(({ name, icon }) => {
    const title = t(`notes.starters.${name}`);
    if (notes.some((note) => note.title === title)) return [];
    return <Row key={name} icon={icon} title={title} onPress={() => newNote(name)} />;
  });

  if (notes.length === 0) {
    return (
      <EmptyState title={t('notes.empty.title')} message={t('notes.empty.message')}>
        {rows}
      </EmptyState>
    );
  }
  return rows.length > 0 && <RowGroup title={t('notes.startersTitle')}>{rows}</RowGroup>;
}
