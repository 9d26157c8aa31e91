import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { type Coordinates, distanceKm } from '../../utils/geo/coordinates';
import { formatDistance } from '../../utils/geo/formatDistance';
import { isFar } from '../../utils/hotel/wayBack';
import { Banner } from '../ui/Banner';

type FarHotelBannerProps = { from: Coordinates; hotel: Coordinates };

export function FarHotelBanner({ from, hotel }: FarHotelBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  if (!isFar(from, hotel)) return null;

  return (
    <Banner
      icon="map-marker-distance"
      title={t('hotel.far.title', { distance: formatDistance(distanceKm(from, hotel), language) })}
      message={t('hotel.far.message')}
      actions={[
        {
          label: t('hotel.far.saveNew'),
          onPress: () => navigation.navigate('HotelForm', { isNew: true }),
        },
      ]}
    />
  );
}
