import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Question } from '../stores/overlayStore';
import { useStores } from './useStores';

export function useToast(): (message: string) => void {
  return useStores().overlays.showToast;
}

/** Asks in a dialog, and resolves to whether the pilgrim agreed. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  return useStores().overlays.confirm;
}

/** Waits for a write and resolves to whether it worked. If not, it tells the pilgrim. */
export function useWrite(): (write: Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  const toast = useToast();
  return useCallback(
    async (write) => {
      try {
        await write;
        return true;
      } catch {
        toast(t('common.saveFailed'));
        return false;
      }
    },
    [t, toast],
  );
}
