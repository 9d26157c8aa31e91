import { useTranslation } from 'react-i18next';
import type { Note } from '../../utils/notes/note';
import { notesAsText } from '../../utils/notes/notesAsText';
import { useToast } from '../useOverlays';
import { useServices } from '../useServices';

export function useShareNotes(): (notes: Note[]) => void {
  const { t } = useTranslation();
  const { links } = useServices();
  const toast = useToast();
  // Android refuses to hand another app a very long text.
  return (notes) => void links.share(notesAsText(notes)).catch(() => toast(t('notes.shareFailed')));
}
