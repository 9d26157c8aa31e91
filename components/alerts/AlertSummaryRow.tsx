import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertStatus } from '../../hooks/alerts/useAlertStatus';
import { usePlaceName } from '../../hooks/times/usePrayerTimes';
import { Row } from '../ui/Row';

type AlertSummaryRowProps = { onPress?: () => void };

export function AlertSummaryRow({ onPress }: AlertSummaryRowProps) {
  return <Row {...useSummary()} onPress={onPress} />;
}

function useSummary(): ComponentProps<typeof Row> {
  const { t } = useTranslation();
  const { report, faults, lastDate } = useAlertStatus();
  const city = usePlaceName();
  const [fault] = faults;

  if (!report) return { icon: 'timer-sand', title: t('alerts.status.checking') };
  if (fault) {
    const { title, fix } = t(`alerts.faults.${fault}`, { returnObjects: true });
    return { icon: 'alert-circle', iconInk: 'error', title, subtitle: fix };
  }
  if (!lastDate) {
    const subtitle = t('alerts.status.allOffDetail');
    return { icon: 'bell-off-outline', title: t('alerts.status.allOff'), subtitle };
  }
  const subtitle = t('alerts.status.readyUntil', { city, date: lastDate });
  return { icon: 'check-circle', title: t('alerts.status.ready'), subtitle };
}
