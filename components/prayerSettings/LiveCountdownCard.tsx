import { memo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Switch } from '../ui/Switch';

type LiveCountdownCardProps = {
  value: boolean;
  onChange: (change: { liveCountdown: boolean }) => void;
};

export const LiveCountdownCard = memo(function LiveCountdownCard({
  value,
  onChange,
}: LiveCountdownCardProps) {
  const { t } = useTranslation();
  const { countdown, device } = useServices();
  // The system's answer can change only while the app is away.
  const allowed = useSyncExternalStore(device.active.subscribe, countdown.isAllowed);
  if (!allowed) return null;

  return (
    <Card>
      <Row
        icon="timer-outline"
        title={t('countdown.title')}
        subtitle={t(`alerts.settings.countdown.${device.system}`)}
        trailing={
          <Switch
            label={t('countdown.title')}
            value={value}
            onChange={(liveCountdown) => onChange({ liveCountdown })}
          />
        }
      />
    </Card>
  );
});
