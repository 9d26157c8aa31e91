import { useTranslation } from 'react-i18next';
import { useQuiet } from '../../hooks/alerts/useQuiet';
import { Banner } from '../ui/Banner';

export function QuietBanner() {
  const { t } = useTranslation();
  const { notice, end } = useQuiet();
  if (!notice) return null;

  return (
    <Banner
      icon="bell-sleep"
      message={notice}
      actions={[{ label: t('alerts.quiet.end'), onPress: end }]}
    />
  );
}
