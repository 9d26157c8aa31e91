import { useTranslation } from 'react-i18next';
import { useCall } from '../../hooks/useOpenLink';
import type { Hotel } from '../../utils/hotel/hotel';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { DriverCardRow } from './DriverCardRow';

type HotelContactProps = { hotel: Hotel };

export function HotelContact({ hotel: { addressText, phone } }: HotelContactProps) {
  const { t } = useTranslation();
  const call = useCall();
  return (
    <RowGroup>
      <DriverCardRow />
      {!!phone && (
        <Row icon="phone" title={t('hotel.call')} subtitle={phone} onPress={() => call(phone)} />
      )}
      {!!addressText && <Row icon="map-marker" title={t('hotel.address')} subtitle={addressText} />}
    </RowGroup>
  );
}
