import { useTranslation } from 'react-i18next';
import type { Hotel } from '../../utils/hotel/hotel';
import { MapCard } from '../map/MapCard';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { HotelHero } from './HotelHero';

type ArrivalProps = { hotel: Hotel };

export function Arrival({ hotel }: ArrivalProps) {
  const { t } = useTranslation();
  return (
    <>
      <Card aria-live="polite">
        <Row
          icon="check-circle"
          title={t('hotel.arrived.title')}
          subtitle={t('hotel.arrived.message')}
        />
      </Card>
      <HotelHero hotel={hotel} />
      <MapCard label={t('hotel.map')} around={[hotel]} pin={hotel} showsPosition />
    </>
  );
}
