import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast, useWrite } from './useOverlays';
import { useStores } from './useStores';

export function useAddNote(): (text: { title: string; body?: string }) => Promise<void> {
  const { t } = useTranslation();
  const { notes } = useStores();
  const write = useWrite();
  const toast = useToast();

  return useCallback(
    async ({ title, body = '' }) => {
      if (await write(notes.add({ title, body }))) toast(t('notes.added'));
    },
    [notes, t, toast, write],
  );
}
