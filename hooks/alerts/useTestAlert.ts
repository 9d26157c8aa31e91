import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../constants/time';
import type { AlertSound } from '../../utils/alerts/sounds';
import { useToast } from '../useOverlays';
import { useStores } from '../useStores';
import { useAlertFixes } from './useAlertFixes';

/** Sends a test alert. It resolves to whether that worked, and tells the pilgrim why if not. */
export function useTestAlert(): (sound: AlertSound, seconds: number) => Promise<boolean> {
  const { t } = useTranslation();
  const { alerts } = useStores();
  const { offer } = useAlertFixes();
  const toast = useToast();
  const isPermitted = () => alerts.getState()?.permitted;

  return async (sound, seconds) => {
    if (!isPermitted()) await offer('permission');
    if (!isPermitted()) return false;
    try {
      await alerts.sendTest(sound, seconds * SECOND_MS);
      return true;
    } catch {
      toast(t('alerts.test.failed'));
      return false;
    }
  };
}
