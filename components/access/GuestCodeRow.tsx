import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCodeLabel } from '../../hooks/access/useCodeLabel';
import { Row } from '../ui/Row';

export function GuestCodeRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="key-variant"
      title={t('access.title')}
      subtitle={useCodeLabel()}
      onPress={() => navigation.navigate('GuestCode')}
    />
  );
}
