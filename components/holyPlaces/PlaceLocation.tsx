import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useLanguage } from '../../hooks/useLanguage';
import { usePalette } from '../../hooks/useTheme';
import type { HolyPlace } from '../../utils/holyPlaces/holyPlace';
import { MapCard } from '../map/MapCard';
import { ArabicText } from '../ui/ArabicText';
import { Text } from '../ui/Text';
import { PlaceSection } from './PlaceSection';

type PlaceLocationProps = { place: HolyPlace };

export function PlaceLocation({ place: { name, arabicName, pin } }: PlaceLocationProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { cell } = usePalette();

  return (
    <PlaceSection icon="map-marker" title={t('places.location')}>
      <MapCard still label={t('places.map', { name: name[language] })} around={[pin]} pin={pin} />
      <View style={[styles.sign, { backgroundColor: cell }]}>
        <Text variant="secondary" ink="secondary" align="center">
          {t('places.showDriver')}
        </Text>
        <ArabicText align="center">{arabicName}</ArabicText>
      </View>
      <Text variant="secondary" ink="secondary">
        {t('places.straightLine')}
      </Text>
    </PlaceSection>
  );
}

const styles = StyleSheet.create({
  sign: { padding: SPACE.md, borderRadius: RADIUS.cell },
});
