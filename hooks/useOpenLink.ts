import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from './useOverlays';
import { useServices } from './useServices';

/** Opens a link in another app. If none takes it, shows the number or address, to be copied. */
export function useOpenLink(): (url: string, toCopy?: string) => Promise<void> {
  const { t } = useTranslation();
  const { links } = useServices();
  const confirm = useConfirm();
  const toast = useToast();

  return async (url, toCopy = url) => {
    if (await links.open(url)) return;
    const agreed = await confirm({
      title: toCopy,
      message: t('contact.cannotOpen'),
      confirmLabel: t('common.copy'),
    });
    if (!agreed) return;
    await links.copy(toCopy);
    toast(t('common.copied'));
  };
}
