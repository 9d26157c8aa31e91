import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useHolyPlaceDistance } from '../../hooks/holyPlaces/useHolyPlaceDistance';
import { useLiveFix } from '../../hooks/place/useLiveFix';
import { useLanguage } from '../../hooks/useLanguage';
import type { HolyPlace } from '../../utils/holyPlaces/holyPlace';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { PlacePicture } from './PlacePicture';

type PlaceCoverProps = { place: HolyPlace };

export function PlaceCover({ place }: PlaceCoverProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const distance = useHolyPlaceDistance(place);
  useLiveFix();

  return (
    <Card style={styles.card}>
      <PlacePicture full place={place} />
      <View style={styles.caption}>
        <Text variant="cardTitle">{place.summary[language]}</Text>
        <View style={styles.badges}>
          <Badge label={t(`places.cities.${place.city}`)} />
          {distance !== null && (
            <Text variant="label" ink="secondary" style={styles.distance}>
              {distance}
            </Text>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  caption: { padding: SPACE.lg, gap: SPACE.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  distance: { flexShrink: 1 },
});
