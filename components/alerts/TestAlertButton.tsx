import { useTranslation } from 'react-i18next';
import { useNextAlert } from '../../hooks/alerts/useNextAlert';
import { useTestAlert } from '../../hooks/alerts/useTestAlert';
import { useToast } from '../../hooks/useOverlays';
import { PHONE_TONE } from '../../utils/alerts/sounds';
import { Button } from '../ui/Button';

/** Long enough to read the toast and lock the screen. */
const DELAY_SECONDS = 10;

export function TestAlertButton() {
  const { t } = useTranslation();
  const sound = useNextAlert()?.sound ?? PHONE_TONE;
  const sendTest = useTestAlert();
  const toast = useToast();

  async function send() {
    const sent = await sendTest(sound, DELAY_SECONDS);
    if (sent) toast(t('alerts.test.sent', { seconds: DELAY_SECONDS }));
  }

  return (
    <Button icon="bell-ring-outline" label={t('alerts.test.send')} onPress={() => void send()} />
  );
}
