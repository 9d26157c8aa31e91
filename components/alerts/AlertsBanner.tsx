import { useAlertStatus } from '../../hooks/alerts/useAlertStatus';
import { AlertFaultBanner } from './AlertFaultBanner';
import { InvitationCard } from './InvitationCard';
import { QuietBanner } from './QuietBanner';

/** The gravest reason why the next alert would not be heard, for as long as it stands. */
export function AlertsBanner() {
  const { report, faults } = useAlertStatus();
  const [fault] = faults;

  if (!fault) return <QuietBanner />;
  const canAsk = fault === 'permission' && report?.permission !== 'blocked';
  return canAsk ? <InvitationCard /> : <AlertFaultBanner fault={fault} />;
}
