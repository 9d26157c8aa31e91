import { useTranslation } from 'react-i18next';
import { type Coordinates, distanceKm } from '../../utils/geo/coordinates';
import type { Hotel } from '../../utils/hotel/hotel';
import { MapCard } from '../map/MapCard';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { DistanceHero } from './DistanceHero';

type ArrivalProps = { hotel: Hotel; from: Coordinates };

/** The route's last few steps. A pilgrim who tries the button in the lobby sees these first. */
export function Arrival({ hotel, from }: ArrivalProps) {
  const { t } = useTranslation();
  const { name, room } = hotel;
  return (
    <>
      <DistanceHero
        hotelName={name}
        km={distanceKm(from, hotel)}
        caption={room ? `${t('hotel.room')} ${room}` : t('hotel.way.minutes', { minutes: 0 })}
      />
      <Card aria-live="polite">
        <Row
          icon="check-circle"
          title={t('hotel.arrived.title')}
          subtitle={t('hotel.arrived.message')}
        />
      </Card>
      <MapCard
        label={t('hotel.way.map')}
        around={[hotel]}
        pin={hotel}
        route={[from, hotel]}
        showsPosition
      />
    </>
  );
}
