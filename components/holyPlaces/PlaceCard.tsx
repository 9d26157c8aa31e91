import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useHolyPlaceDistance } from '../../hooks/holyPlaces/useHolyPlaceDistance';
import { useLanguage } from '../../hooks/useLanguage';
import type { HolyPlace } from '../../utils/holyPlaces/holyPlace';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PlacePicture } from './PlacePicture';

type PlaceCardProps = { place: HolyPlace };

export function PlaceCard({ place }: PlaceCardProps) {
  const navigation = useNavigation();
  const language = useLanguage();
  const distance = useHolyPlaceDistance(place);
  const name = place.name[language];
  const summary = place.summary[language];

  return (
    <Touchable
      label={[name, summary, distance].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('HolyPlace', { id: place.id })}
    >
      <Card style={styles.card}>
        <View aria-hidden>
          <PlacePicture place={place} />
        </View>
        <View style={styles.caption}>
          <View style={styles.words}>
            <Text variant="cardTitle">{name}</Text>
            <Text variant="secondary" ink="secondary">
              {summary}
            </Text>
            {distance !== null && (
              <Text variant="label" ink="primary">
                {distance}
              </Text>
            )}
          </View>
          <Icon name="chevron-right" ink="secondary" />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  words: { flex: 1 },
});
