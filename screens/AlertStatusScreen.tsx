import { useTranslation } from 'react-i18next';
import { AlertFactsCard } from '../components/alerts/AlertFactsCard';
import { AlertFaultBanner } from '../components/alerts/AlertFaultBanner';
import { AlertSummaryRow } from '../components/alerts/AlertSummaryRow';
import { QuietBanner } from '../components/alerts/QuietBanner';
import { SilenceHintBanner } from '../components/alerts/SilenceHintBanner';
import { TestAlertButton } from '../components/alerts/TestAlertButton';
import { PlaceBanner } from '../components/place/PlaceBanner';
import { Card } from '../components/ui/Card';
import { Screen } from '../components/ui/Screen';
import { useAlertStatus } from '../hooks/alerts/useAlertStatus';

export function AlertStatusScreen() {
  const { t } = useTranslation();
  const { faults } = useAlertStatus();

  return (
    <Screen title={t('alerts.status.title')} footer={<TestAlertButton />}>
      {faults.length === 0 && (
        <Card>
          <AlertSummaryRow />
        </Card>
      )}
      {faults.map((fault) => (
        <AlertFaultBanner key={fault} fault={fault} />
      ))}
      <PlaceBanner tone="fault" />
      <QuietBanner />
      <AlertFactsCard />
      <SilenceHintBanner />
    </Screen>
  );
}
