import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useSettingsAction } from '../../hooks/useSettingsAction';
import { Banner } from '../ui/Banner';

/** The reasons for silence that an app cannot see. */
export function SilenceHintBanner() {
  const { t } = useTranslation();
  const { device } = useServices();
  const openSettings = useSettingsAction();
  return (
    <Banner
      icon="lightbulb-on-outline"
      title={t('alerts.status.hintTitle')}
      message={t(`alerts.status.hints.${device.system}`)}
      actions={[openSettings]}
    />
  );
}
