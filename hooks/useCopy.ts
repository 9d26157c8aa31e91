import { useTranslation } from 'react-i18next';
import { useToast } from './useOverlays';
import { useServices } from './useServices';

/** Puts text on the clipboard, and tells the pilgrim so. */
export function useCopy(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { links } = useServices();
  const toast = useToast();

  return async (text) => {
    await links.copy(text);
    toast(t('common.copied'));
  };
}
