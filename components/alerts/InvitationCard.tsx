import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertFixes } from '../../hooks/alerts/useAlertFixes';
import { useInSight } from '../../hooks/useInSight';
import { useConfirm } from '../../hooks/useOverlays';
import { useLargeText } from '../../hooks/useTheme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

/** Gives the reason before the system's dialog, which iOS shows only once. */
export function InvitationCard() {
  const { t } = useTranslation();
  const { fix } = useAlertFixes();
  const { title, message, accept } = t('alerts.invitation', { returnObjects: true });
  const confirm = useConfirm();
  const inSight = useInSight();
  // Large text pushes the button off the first screenful, so a dialog puts its question once.
  const owesDialog = useRef(useLargeText());

  useEffect(() => {
    if (!inSight || !owesDialog.current) return;
    owesDialog.current = false;
    void confirm({ title, message, confirmLabel: accept }).then((agreed) => {
      if (agreed) fix('permission');
    });
  });

  return (
    <Card aria-live="polite">
      <Row icon="bell-ring-outline" title={title} subtitle={message} />
      <Button label={accept} onPress={() => fix('permission')} />
    </Card>
  );
}
