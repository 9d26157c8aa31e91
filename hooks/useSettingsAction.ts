import { useTranslation } from 'react-i18next';
import { useServices } from './useServices';

/** What a button or a banner needs to open the phone's settings for this app. */
export function useSettingsAction() {
  const { t } = useTranslation();
  const { links } = useServices();
  return { label: t('common.openSettings'), onPress: () => void links.openAppSettings() };
}
