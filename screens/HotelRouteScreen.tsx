import { useTranslation } from 'react-i18next';
import { NoHotel } from '../components/hotel/NoHotel';
import { WayBack } from '../components/hotel/WayBack';
import { Screen } from '../components/ui/Screen';
import { useHotel } from '../hooks/hotel/useHotel';

export function HotelRouteScreen() {
  const { t } = useTranslation();
  const hotel = useHotel();
  if (!hotel) return <NoHotel />;

  return (
    <Screen title={t('hotel.way.title')}>
      <WayBack key={`${hotel.lat},${hotel.lon}`} hotel={hotel} />
    </Screen>
  );
}
