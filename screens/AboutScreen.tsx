import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EraseButton } from '../components/about/EraseButton';
import { WhatLeaves } from '../components/about/WhatLeaves';
import { Hero } from '../components/ui/Hero';
import { Row } from '../components/ui/Row';
import { RowGroup } from '../components/ui/RowGroup';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useServices } from '../hooks/useServices';

export function AboutScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device, operator } = useServices();

  return (
    <Screen title={t('about.title')}>
      <Hero>
        <Text variant="countdown" ink="onGradient">
          Refik
        </Text>
        <Text variant="strong" ink="onGradient">
          {t('access.card.title', { operator: operator.name })}
        </Text>
        <Text ink="onGradient">{t('about.promise')}</Text>
        <Text variant="label" ink="goldOnGradient">
          {t('about.version', { version: device.appVersion })}
        </Text>
      </Hero>
      <RowGroup title={t('about.stays.title')}>
        <Text>{t('about.stays.message')}</Text>
      </RowGroup>
      <WhatLeaves />
      <RowGroup>
        <Row
          icon="book-heart"
          title={t('about.credits.title')}
          subtitle={t('about.credits.summary')}
          onPress={() => navigation.navigate('Credits')}
        />
        <EraseButton />
      </RowGroup>
    </Screen>
  );
}
