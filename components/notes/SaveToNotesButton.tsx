import { useTranslation } from 'react-i18next';
import { useAddNote } from '../../hooks/notes/useAddNote';
import type { NoteText } from '../../utils/notes/note';
import { IconButton } from '../ui/IconButton';

export function SaveToNotesButton({ title, body }: NoteText) {
  const { t } = useTranslation();
  const addNote = useAddNote();
  return (
    <IconButton
      icon="notebook-plus-outline"
      label={t('notes.saveTo')}
      onPress={() => void addNote({ title, body })}
    />
  );
}
