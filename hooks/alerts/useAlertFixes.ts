import { useTranslation } from 'react-i18next';
import type { AlertFault } from '../../utils/alerts/faults';
import { useConfirm } from '../useOverlays';
import { useServices } from '../useServices';
import { useStores } from '../useStores';

export function useAlertFixes() {
  const { t } = useTranslation();
  const { exactAlarms, links, notifications } = useServices();
  const { alerts } = useStores();
  const confirm = useConfirm();

  /** A system page says nothing of why the pilgrim was sent there, so the reason comes first. */
  async function offer(fault: 'permission' | 'inexact') {
    const { title, message } = t(`alerts.faults.${fault}`, { returnObjects: true });
    if (await confirm({ title, message, confirmLabel: t('alerts.allow') })) await fixes[fault]();
  }

  async function allowNotifications() {
    if (alerts.getState()?.permission === 'blocked') return links.openAppSettings();
    const answer = await alerts.askPermission();
    if (answer === 'granted' && !exactAlarms.areAllowed()) await offer('inexact');
  }

  const fixes: Record<AlertFault, () => Promise<void>> = {
    permission: allowNotifications,
    notScheduled: alerts.sync,
    inexact: exactAlarms.openSettings,
    soundOff: links.openAppSettings,
    doNotDisturb: notifications.openSoundSettings,
  };

  /** Part of turning an alert on: asks for whatever it still needs to ring on time. */
  async function askWhatIsMissing() {
    if ((await notifications.permission()) !== 'granted') await offer('permission');
    else if (!exactAlarms.areAllowed()) await offer('inexact');
  }

  return { fix: (fault: AlertFault) => void fixes[fault](), offer, askWhatIsMissing };
}
