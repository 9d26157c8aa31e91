import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewNote } from './useNewNote';
import { useToast, useWrite } from './useOverlays';
import { useStores } from './useStores';

/** Keeps the text as a note, and says so. Given a title alone, it opens the editor under it. */
export function useAddNote(): (text: { title: string; body?: string }) => Promise<void> {
  const { t } = useTranslation();
  const { notes } = useStores();
  const newNote = useNewNote();
  const write = useWrite();
  const toast = useToast();

  return useCallback(
    async ({ title, body }) => {
      if (body === undefined) newNote({ title });
      else if (await write(notes.add({ title, body }))) toast(t('notes.added'));
    },
    [newNote, notes, t, toast, write],
  );
}
