import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { cityName } from '../../utils/cities/city';
import { nearestCity } from '../../utils/cities/nearestCity';
import type { Coordinates } from '../../utils/geo/coordinates';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { SpotSources } from './SpotSources';

/** The form's chosen spot, and the way to change it. */
export const SpotCard = memo(function SpotCard({ lat, lon }: Coordinates) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [changing, setChanging] = useState(false);
  const close = () => setChanging(false);

  return (
    <Card>
      <Row
        icon="map-marker-check"
        title={t('hotel.form.spotIn', { city: cityName(nearestCity({ lat, lon }), language) })}
        subtitle={t('hotel.form.changeSpot')}
        onPress={() => setChanging(true)}
      />
      {changing && (
        <Sheet title={t('hotel.form.whereIsIt')} onClose={close}>
          <SpotSources current={{ lat, lon }} onLeave={close} />
        </Sheet>
      )}
    </Card>
  );
});
