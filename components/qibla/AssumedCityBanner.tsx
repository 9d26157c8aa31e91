import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { LivePosition } from '../../hooks/place/useLivePosition';
import { Banner } from '../ui/Banner';

type AssumedCityBannerProps = { city: string; location: LivePosition; inDoubt?: boolean };

export function AssumedCityBanner({ city, location, inDoubt }: AssumedCityBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { allowed, allow } = location;
  const reason = allowed ? 'searching' : 'refused';
  const choose = {
    label: t('location.chooseCity'),
    onPress: () => navigation.navigate('CitySearch'),
  };

  return (
    <Banner
      icon="map-marker-off"
      title={inDoubt ? t('location.checkCity') : undefined}
      message={t(`qibla.assumed.${inDoubt ? 'zoneChanged' : reason}`, { city })}
      actions={allowed ? [choose] : [allow, choose]}
    />
  );
}
