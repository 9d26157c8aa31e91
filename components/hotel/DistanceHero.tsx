import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDistance } from '../../utils/geo/formatDistance';
import { Hero } from '../ui/Hero';
import { Text } from '../ui/Text';

type DistanceHeroProps = { hotelName: string; km: number; caption: string };

export function DistanceHero({ hotelName, km, caption }: DistanceHeroProps) {
  const language = useLanguage();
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
          {caption}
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
