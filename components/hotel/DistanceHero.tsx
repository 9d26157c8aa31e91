import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDistance } from '../../utils/geo/formatDistance';
import type { WalkLeft } from '../../utils/hotel/walkLeft';
import { Hero } from '../ui/Hero';
import { Text } from '../ui/Text';

type DistanceHeroProps = { hotelName: string; straightKm: number; walk: WalkLeft | null };

export function DistanceHero({ hotelName, straightKm, walk }: DistanceHeroProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  // A route starts and ends on the nearest street, so it can stop short of the door.
  const km = Math.max(straightKm, walk?.km ?? 0);

  return (
    <Hero style={styles.hero}>
      <Text variant="strong" ink="onGradient">
        {hotelName}
      </Text>
      <View style={styles.figures}>
        <Text variant="countdown" ink="onGradient">
          {formatDistance(km, language)}
        </Text>
        <Text variant="cardTitle" ink="goldOnGradient">
          {walk ? t('hotel.way.minutes', { minutes: walk.minutes }) : t('hotel.way.straight')}
        </Text>
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 0 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.lg,
  },
});
