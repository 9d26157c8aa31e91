import { useTranslation } from 'react-i18next';
import { NOTE_STARTERS } from '../../constants/noteStarters';
import { useNewNote } from '../../hooks/notes/useNewNote';
import type { Note } from '../../utils/notes/note';
import { Chips } from '../ui/Chips';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

type NoteStartersProps = { notes: Note[] };

/** The empty state. Once there are notes, the starters not yet used stay at the foot of the list. */
export function NoteStarters({ notes }: NoteStartersProps) {
  const { t } = useTranslation();
  const newNote = useNewNote();
  const unused = NOTE_STARTERS.map(({ name, icon }) => ({
    icon,
    label: t(`notes.starters.${name}`),
    onPress: () => newNote(name),
  })).filter(({ label }) => !notes.some(({ title }) => title === label));

  if (notes.length === 0) {
    return (
      <EmptyState title={t('notes.empty.title')} message={t('notes.empty.message')}>
        {unused.map(({ label, ...row }) => (
          <Row key={label} title={label} {...row} />
        ))}
      </EmptyState>
    );
  }
  if (unused.length === 0) return null;
  return (
    <RowGroup title={t('notes.startersTitle')}>
      <Chips chips={unused} />
    </RowGroup>
  );
}
