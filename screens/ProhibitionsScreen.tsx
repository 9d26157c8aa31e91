import { useTranslation } from 'react-i18next';
import { MarkedLine } from '../components/guide/MarkedLine';
import { Card } from '../components/ui/Card';
import { Hero } from '../components/ui/Hero';
import { Icon } from '../components/ui/Icon';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { TILE_GRADIENTS } from '../constants/palettes';
import { useLanguage } from '../hooks/useLanguage';
import { bundledGuide } from '../utils/guide/content';

const MARKS = {
  forbidden: { name: 'close-circle', ink: 'error' },
  allowed: { name: 'check-circle', ink: 'primary' },
  advice: { name: 'information', ink: 'gold' },
} as const;

export function ProhibitionsScreen() {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <Screen title={t('guide.prohibitions.title')}>
      <Hero gradient={TILE_GRADIENTS.brick}>
        <Text variant="cardTitle" ink="goldOnGradient">
          {t('guide.prohibitions.span')}
        </Text>
        <Text ink="onGradient">{t('guide.prohibitions.spanDetail')}</Text>
      </Hero>
      {bundledGuide().prohibitions.map(({ id, kind, title, items }) => (
        <Card key={id} title={title[language]}>
          {items.map((item, index) => (
            <MarkedLine key={index} mark={<Icon {...MARKS[kind]} />}>
              {item[language]}
            </MarkedLine>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
