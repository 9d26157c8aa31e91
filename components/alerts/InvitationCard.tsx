import { useTranslation } from 'react-i18next';
import { useAlertFixes } from '../../hooks/useAlertFixes';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

/** Gives the reason before the system's dialog, which iOS shows only once. */
export function InvitationCard() {
  const { t } = useTranslation();
  const { fix } = useAlertFixes();
  const { title, message, accept } = t('alerts.invitation', { returnObjects: true });

  return (
    <Card aria-live="polite">
      <Row icon="bell-ring-outline" title={title} subtitle={message} />
      <Button label={accept} onPress={() => fix('permission')} />
    </Card>
  );
}
