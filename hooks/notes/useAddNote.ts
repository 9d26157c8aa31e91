import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { NoteText } from '../../utils/notes/note';
import { useToast, useWrite } from '../useOverlays';
import { useStores } from '../useStores';

/** How any screen keeps some text as a note. It tells the pilgrim whether that worked. */
export function useAddNote(): (text: NoteText) => Promise<void> {
  const { t } = useTranslation();
  const { notes } = useStores();
  const write = useWrite();
  const toast = useToast();

  return useCallback(
    async (text) => {
      if (await write(notes.add(text))) toast(t('notes.added'));
    },
    [notes, t, toast, write],
  );
}
