import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { SHADE_ON_GRADIENT } from '../../constants/palettes';
import type { Step } from '../../utils/guide/steps';
import { Hero } from '../ui/Hero';
import { Text } from '../ui/Text';

type WhenHeroProps = { step: Step; heading?: ReactNode };

/** A step's day and time window, and what its ruling means. */
export function WhenHero({ step, heading }: WhenHeroProps) {
  const { t } = useTranslation();
  return (
    <Hero style={styles.hero}>
      {heading}
      <View>
        <Text variant="label" ink="goldOnGradient">
          {t('guide.step.when')}
        </Text>
        <Text variant="cardTitle" ink="onGradient">
          {step.when}
        </Text>
      </View>
      <View style={styles.ruling}>
        <Text variant="secondary" ink="onGradient">
          {t(`guide.rulings.${step.ruling}.meaning`)}
        </Text>
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
  ruling: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.cell,
    backgroundColor: SHADE_ON_GRADIENT,
  },
});
