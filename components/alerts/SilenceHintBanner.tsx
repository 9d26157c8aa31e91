import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { Banner } from '../ui/Banner';

/** The reasons for silence that an app cannot see. */
export function SilenceHintBanner() {
  const { t } = useTranslation();
  const { device, links } = useServices();
  return (
    <Banner
      icon="lightbulb-on-outline"
      title={t('alerts.status.hintTitle')}
      message={t(`alerts.status.hints.${device.system}`)}
      actions={[{ label: t('common.openSettings'), onPress: () => void links.openAppSettings() }]}
    />
  );
}
