import { useTranslation } from 'react-i18next';
import { NoFix } from '../components/hotel/NoFix';
import { RoughFixBanner } from '../components/hotel/RoughFixBanner';
import { MapCard } from '../components/map/MapCard';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { useChooseHotelSpot } from '../hooks/hotel/useChooseHotelSpot';
import { useLivePosition } from '../hooks/place/useLivePosition';
import { useMapAvailable } from '../hooks/place/useMapAvailable';
import { useLanguage } from '../hooks/useLanguage';
import { useConfirm } from '../hooks/useOverlays';
import type { Fix } from '../utils/geo/coordinates';
import { formatDistance } from '../utils/geo/formatDistance';
import { isRough } from '../utils/hotel/wayBack';

export function HotelHereScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const position = useLivePosition();
  const hasMap = useMapAvailable();
  const choose = useChooseHotelSpot();
  const confirm = useConfirm();
  const { fix } = position;

  if (!fix) {
    return (
      <Screen title={t('hotel.spot')}>
        <NoFix position={position} />
      </Screen>
    );
  }

  const distance = formatDistance(fix.accuracyM / 1000, language);
  const title = t('hotel.here.found');
  const message = t('hotel.here.accuracy', { distance });
  const found = hasMap ? (
    <Card>
      <Row icon="crosshairs-gps" title={title} subtitle={message} />
    </Card>
  ) : (
    <EmptyState title={title} message={message} />
  );

  async function take(spot: Fix) {
    const warning = {
      title: t('hotel.rough.title', { distance }),
      message: t('hotel.rough.warning'),
      confirmLabel: t('hotel.rough.useAnyway'),
      cancelLabel: t('hotel.rough.wait'),
    };
    if (!isRough(spot) || (await confirm(warning))) choose({ lat: spot.lat, lon: spot.lon });
  }

  return (
    <Screen
      title={t('hotel.spot')}
      footer={<Button icon="check" label={t('hotel.itIsHere')} onPress={() => void take(fix)} />}
    >
      {isRough(fix) ? <RoughFixBanner fix={fix} /> : found}
      {/* A sharp fix can land streets away from a rough one, so the map opens afresh on it. */}
      <MapCard key={String(isRough(fix))} label={t('hotel.map')} around={[fix]} pin={fix} />
    </Screen>
  );
}
