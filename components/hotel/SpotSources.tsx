import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import type { Coordinates } from '../../utils/geo/coordinates';
import { Row } from '../ui/Row';

type SpotSourcesProps = {
  /** Where the hotel stands so far. */
  current?: Coordinates;
  onLeave?: () => void;
};

/** The three ways to say where the hotel is. */
export function SpotSources({ current, onLeave }: SpotSourcesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { map } = useServices();

  function rowFor(source: 'here' | 'pin' | 'search', open: () => void) {
    return {
      title: t(`hotel.sources.${source}.title`),
      subtitle: t(`hotel.sources.${source}.hint`),
      onPress: () => {
        onLeave?.();
        open();
      },
    };
  }

  return (
    <>
      <Row icon="crosshairs-gps" {...rowFor('here', () => navigation.navigate('HotelHere'))} />
      {map.hasKey() && (
        <Row
          icon="map-marker-plus"
          {...rowFor('pin', () => navigation.navigate('HotelPin', current))}
        />
      )}
      <Row icon="magnify" {...rowFor('search', () => navigation.navigate('HotelSearch'))} />
    </>
  );
}
