import { useTranslation } from 'react-i18next';
import { useAlertFixes } from '../../hooks/alerts/useAlertFixes';
import type { AlertFault } from '../../utils/alerts/faults';
import { Banner } from '../ui/Banner';
import type { IconName } from '../ui/Icon';

const ICONS: Record<AlertFault, IconName> = {
  permission: 'bell-off',
  notScheduled: 'bell-alert',
  inexact: 'clock-alert',
  soundOff: 'volume-off',
  doNotDisturb: 'minus-circle',
};

type AlertFaultBannerProps = { fault: AlertFault };

export function AlertFaultBanner({ fault }: AlertFaultBannerProps) {
  const { t } = useTranslation();
  const { fix } = useAlertFixes();
  const words = t(`alerts.faults.${fault}`, { returnObjects: true });

  return (
    <Banner
      tone="fault"
      icon={ICONS[fault]}
      title={words.title}
      message={words.message}
      actions={[{ label: words.fix, onPress: () => fix(fault) }]}
    />
  );
}
