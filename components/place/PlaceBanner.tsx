import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFollowPhone } from '../../hooks/place/useFollowPhone';
import { usePlaceName, usePrayerTimes } from '../../hooks/times/usePrayerTimes';
import { useLanguage } from '../../hooks/useLanguage';
import { useStores } from '../../hooks/useStores';
import { cityName } from '../../utils/cities/city';
import { nearestCity } from '../../utils/cities/nearestCity';
import { placeDoubt } from '../../utils/place/placeDoubt';
import { Banner } from '../ui/Banner';

const TONES = {
  elsewhere: 'fault',
  zoneChanged: 'fault',
  locationOff: 'notice',
  chosenCity: 'notice',
} as const;

type PlaceBannerProps = {
  /** Which doubts to show here. A fault belongs above the times, and a notice below them. */
  tone: 'fault' | 'notice';
};

export function PlaceBanner({ tone }: PlaceBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { place, zone } = usePrayerTimes();
  const city = usePlaceName();
  const { fix, permission } = useStore(useStores().place);
  const { followPhone, label } = useFollowPhone();

  const doubt = placeDoubt(place, {
    fix,
    zoneName: zone.name,
    locationAllowed: permission === 'granted',
  });
  if (!doubt || TONES[doubt] !== tone) return null;

  const here = fix && doubt === 'elsewhere' ? cityName(nearestCity(fix), language) : null;
  const follow = {
    label: here ? t('location.switchTo', { city: here }) : label,
    onPress: () => void followPhone(),
  };
  const choose = {
    label: t('location.chooseCity'),
    onPress: () => navigation.navigate('CitySearch'),
  };

  return (
    <Banner
      tone={tone}
      icon={tone === 'fault' ? 'map-marker-alert' : 'map-marker-off'}
      title={tone === 'fault' ? t('location.checkCity') : undefined}
      message={t(`location.doubts.${doubt}`, { city, here })}
      actions={doubt === 'zoneChanged' ? [follow, choose] : [follow]}
    />
  );
}
