import { useTranslation } from 'react-i18next';
import { Text } from '../ui/Text';

export function Wordmark() {
  const { t } = useTranslation();
  return (
    <>
      <Text role="heading" variant="display" align="center">
        Refik
      </Text>
      <Text align="center">{t('home.tagline')}</Text>
    </>
  );
}
