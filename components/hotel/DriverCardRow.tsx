import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../ui/Row';

export function DriverCardRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="taxi"
      title={t('hotel.driver.title')}
      subtitle={t('hotel.driver.hint')}
      onPress={() => navigation.navigate('DriverCard')}
    />
  );
}
