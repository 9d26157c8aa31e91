import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoundPlace } from '../../api/contract';
import { useChooseHotelSpot } from '../../hooks/hotel/useChooseHotelSpot';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';

type FoundPlacesProps = { places: FoundPlace[] };

export const FoundPlaces = memo(function FoundPlaces({ places }: FoundPlacesProps) {
  const { t } = useTranslation();
  const choose = useChooseHotelSpot();
  if (places.length === 0) {
    return (
      <EmptyState title={t('hotel.search.none.title')} message={t('hotel.search.none.message')} />
    );
  }

  return (
    <RowGroup>
      {places.map(({ name, address, lat, lon }) => (
        <Row
          key={`${name} ${lat} ${lon}`}
          icon="map-marker"
          title={name}
          subtitle={address}
          onPress={() => choose({ lat, lon, name, addressText: address })}
        />
      ))}
      <Text variant="secondary" ink="secondary" align="center">
        {t('hotel.mapDataCredit')}
      </Text>
    </RowGroup>
  );
});
