import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useLargeText } from '../../hooks/useTheme';
import type { Turn } from '../../utils/compass/turn';
import { Hero } from '../ui/Hero';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const ICONS = { left: 'rotate-left', right: 'rotate-right', aligned: 'check-circle' } as const;

type TurnHeroProps = { turn: Turn | null };

export const TurnHero = memo(function TurnHero({ turn }: TurnHeroProps) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const icon = turn ? ICONS[turn.way] : 'compass-outline';

  return (
    <Hero style={styles.hero}>
      {!largeText && <Icon name={icon} size="lg" ink="goldOnGradient" />}
      <Text
        variant={turn ? 'title' : 'cardTitle'}
        ink="onGradient"
        align="center"
        style={styles.words}
      >
        {turn ? t(`qibla.turn.${turn.way}`, turn) : t('qibla.waiting')}
      </Text>
    </Hero>
  );
});

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.md,
  },
  words: { flexShrink: 1 },
});
