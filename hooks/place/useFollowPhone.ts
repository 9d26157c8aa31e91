import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '../useOverlays';
import { useServices } from '../useServices';
import { useStores } from '../useStores';
import { useLocating } from './useLocating';

/** "Use my location". It resolves to whether that worked, and tells the pilgrim why if not. */
export function useFollowPhone() {
  const { t } = useTranslation();
  const { links } = useServices();
  const { place } = useStores();
  const confirm = useConfirm();
  const toast = useToast();
  const { locate, label } = useLocating();

  async function offerSettings() {
    const agreed = await confirm({
      title: t('location.blocked.title'),
      message: t('location.blocked.message'),
      confirmLabel: t('common.openSettings'),
    });
    if (agreed) await links.openAppSettings();
  }

  async function followPhone(): Promise<boolean> {
    const outcome = await locate();
    if (outcome === 'found') return true;

    if (place.getState().permission === 'blocked') await offerSettings();
    else toast(t(`location.${outcome}`));
    return false;
  }

  return { followPhone, label };
}
