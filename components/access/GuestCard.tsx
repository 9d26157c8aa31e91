import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsGuest } from '../../hooks/access/useIsGuest';
import { useServices } from '../../hooks/useServices';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** Says on Home whose guests the app is for, until a code is entered. */
export function GuestCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { operator } = useServices();
  if (useIsGuest()) return null;

  return (
    <Card title={t('access.card.title', { operator: operator.name })}>
      <Text ink="secondary">{t('access.card.message')}</Text>
      <Button
        kind="outline"
        icon="key-variant"
        label={t('access.card.enter')}
        onPress={() => navigation.navigate('GuestCode')}
      />
    </Card>
  );
}
