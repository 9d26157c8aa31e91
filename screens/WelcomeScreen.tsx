import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Wordmark } from '../components/app/Wordmark';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useLocating } from '../hooks/place/useLocating';
import { useServices } from '../hooks/useServices';
import { useStores } from '../hooks/useStores';
import { useLargeText } from '../hooks/useTheme';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { operator } = useServices();
  const { place } = useStores();
  const { locating, locate, label } = useLocating();
  const largeText = useLargeText();

  async function locateOrSearch() {
    const outcome = await locate();
    if (outcome !== 'found' && !place.getState().place) {
      navigation.navigate('CitySearch', { after: outcome });
    }
  }

  return (
    <Screen
      back={false}
      title={largeText ? 'Refik' : undefined}
      scene={!largeText && <Wordmark />}
      footer={
        <>
          <Button
            icon="crosshairs-gps"
            label={label}
            busy={locating}
            onPress={() => void locateOrSearch()}
          />
          <Button
            kind="outline"
            label={t('location.chooseCity')}
            onPress={() => navigation.navigate('CitySearch')}
          />
        </>
      }
    >
      <Card>
        <Text role="heading" variant="title">
          {t('home.welcome.title')}
        </Text>
        <Text variant="strong">{t('home.welcome.host', { operator: operator.name })}</Text>
        <Text ink="secondary">{t('home.welcome.why')}</Text>
      </Card>
    </Screen>
  );
}
