import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { TILE_GRADIENTS } from '../../constants/palettes';
import { useLargeText } from '../../hooks/useTheme';
import type { Hotel } from '../../utils/hotel/hotel';
import { Hero } from '../ui/Hero';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

type HotelHeroProps = { hotel: Hotel };

/** Like the sleeve of a room key: the hotel, the room and the gate to leave the mosque by. */
export function HotelHero({ hotel: { name, room, nearestGate } }: HotelHeroProps) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  return (
    <Hero gradient={TILE_GRADIENTS.navy}>
      <View style={styles.heading}>
        <Text role="heading" variant="title" ink="onGradient" style={styles.name}>
          {name}
        </Text>
        {!largeText && <Icon name="bed" size="lg" ink="goldOnGradient" />}
      </View>
      {!!(room || nearestGate) && (
        <View style={styles.facts}>
          <Fact label={t('hotel.room')} value={room} />
          <Fact label={t('hotel.gate')} value={nearestGate} />
        </View>
      )}
    </Hero>
  );
}

/** A number is set large. Anything longer is words, and has to wrap. */
const LONGEST_NUMBER = 6;

type FactProps = { label: string; value: string };

function Fact({ label, value }: FactProps) {
  if (!value) return null;
  return (
    <View accessible style={styles.fact}>
      <Text variant="secondary" ink="onGradient">
        {label}
      </Text>
      <Text variant={value.length <= LONGEST_NUMBER ? 'countdown' : 'time'} ink="goldOnGradient">
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACE.md },
  name: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xxl, rowGap: SPACE.sm },
  fact: { flexGrow: 1, maxWidth: '100%' },
});
