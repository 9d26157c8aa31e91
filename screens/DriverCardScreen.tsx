import { useTranslation } from 'react-i18next';
import { DriverLine } from '../components/hotel/DriverLine';
import { NoHotel } from '../components/hotel/NoHotel';
import { ArabicText } from '../components/ui/ArabicText';
import { Hero } from '../components/ui/Hero';
import { RowGroup } from '../components/ui/RowGroup';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useHotel } from '../hooks/hotel/useHotel';
import { useDutyPhone } from '../hooks/useDutyPhone';
import { useKeepAwake } from '../hooks/useKeepAwake';
import { useLargeText } from '../hooks/useTheme';
import { formatCoordinates } from '../utils/geo/formatCoordinates';

const PLEASE_TAKE_ME = 'من فضلك، أوصلني إلى هذا الفندق';

/** It is shown to strangers, so it leaves the room number out. */
export function DriverCardScreen() {
  const { t } = useTranslation();
  const dutyPhone = useDutyPhone();
  const hotel = useHotel();
  // The driver reads the plea, so the pilgrim's large text must not let it push the name away.
  const pleaZoom = useLargeText() ? 0.8 : 1.2;
  useKeepAwake();
  if (!hotel) return <NoHotel />;

  return (
    <Screen title={t('hotel.driver.card')}>
      <Hero>
        <ArabicText ink="onGradient" align="center" zoom={pleaZoom}>
          {PLEASE_TAKE_ME}
        </ArabicText>
        <Text variant="secondary" ink="goldOnGradient" align="center">
          {t('hotel.driver.plea')}
        </Text>
      </Hero>
      <RowGroup>
        <Text variant="title" align="center">
          {hotel.name}
        </Text>
        {!!hotel.addressText && <DriverLine kind="address" value={hotel.addressText} />}
        {!!hotel.phone && <DriverLine kind="phone" value={hotel.phone} />}
        <DriverLine kind="duty" value={dutyPhone} />
        {!!hotel.nearestGate && <DriverLine kind="gate" value={hotel.nearestGate} />}
        <DriverLine kind="position" value={formatCoordinates(hotel)} />
      </RowGroup>
    </Screen>
  );
}
