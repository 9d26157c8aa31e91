import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { LivePosition } from '../../hooks/useLivePosition';
import { Banner } from '../ui/Banner';

type AssumedCityBannerProps = { city: string; location: LivePosition };

export function AssumedCityBanner({ city, location: { allowed, allow } }: AssumedCityBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choose = {
    label: t('location.chooseCity'),
    onPress: () => navigation.navigate('CitySearch'),
  };

  return (
    <Banner
      icon="map-marker-off"
      message={t(`qibla.assumed.${allowed ? 'searching' : 'refused'}`, { city })}
      actions={allowed ? [choose] : [allow, choose]}
    />
  );
}
