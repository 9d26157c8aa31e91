import { useTranslation } from 'react-i18next';
import { usePlaceName, usePrayerTimes } from '../../hooks/times/usePrayerTimes';
import { formatClock } from '../../utils/time/format';
import { namedZone } from '../../utils/time/zone';
import { Banner } from '../ui/Banner';

/** Says so when a chosen city's clock is not the phone's. */
export function CityClockBanner() {
  const { t } = useTranslation();
  const { place, interval, zone } = usePrayerTimes();
  const city = usePlaceName();
  if (place.source !== 'manual') return null;

  const phoneClock = formatClock(interval.next.at, zone);
  const cityClock = formatClock(interval.next.at, namedZone(place.city.zone));
  if (phoneClock === cityClock) return null;

  return (
    <Banner
      icon="clock-alert-outline"
      message={t('location.clockDiffers', { city, phoneClock, cityClock })}
    />
  );
}
