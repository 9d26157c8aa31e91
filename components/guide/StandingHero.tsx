import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { Programme } from '../../constants/rites';
import { useLanguage } from '../../hooks/useLanguage';
import { bundledGuide } from '../../utils/guide/content';
import type { Standing } from '../../utils/guide/progress';
import { Hero } from '../ui/Hero';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

type StandingHeroProps = { programme: Programme; standing: Standing };

export function StandingHero({ programme, standing: { doneCount, total } }: StandingHeroProps) {
  const { t } = useTranslation();
  const summary = bundledGuide().programmes[programme].summary[useLanguage()];

  return (
    <Hero>
      <View style={styles.top}>
        <Text role="heading" variant="time" ink="onGradient">
          {t(`guide.programmes.${programme}`)}
        </Text>
        <Text variant="cardTitle" ink="goldOnGradient">
          {t('guide.stepsDone', { doneCount, total })}
        </Text>
      </View>
      <ProgressBar fraction={doneCount / total} ink="goldOnGradient" />
      <Text ink="onGradient">{doneCount === total ? t('guide.complete') : summary}</Text>
    </Hero>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
});
