import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MapCard } from '../components/map/MapCard';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Chips } from '../components/ui/Chips';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { KAABA, PROPHETS_MOSQUE } from '../constants/holySites';
import { useChooseHotelSpot } from '../hooks/hotel/useChooseHotelSpot';
import { useLastPosition } from '../hooks/place/useLastPosition';
import { useLocationAllowed } from '../hooks/place/useLocationAllowed';
import { useMapAvailable } from '../hooks/place/useMapAvailable';
import type { Coordinates } from '../utils/geo/coordinates';
import { spotIn } from '../utils/hotel/spot';

type HotelPinScreenProps = StaticScreenProps<Coordinates | undefined>;

export function HotelPinScreen({ route }: HotelPinScreenProps) {
  const { t } = useTranslation();
  const hasMap = useMapAvailable();
  const lastPosition = useLastPosition();
  const locationAllowed = useLocationAllowed();
  const choose = useChooseHotelSpot();
  const [pin, setPin] = useState<Coordinates | undefined>(() => spotIn(route.params));
  const [view, setView] = useState({ centre: pin ?? lastPosition, jumps: 0 });
  const jumpTo = (centre: Coordinates) => setView({ centre, jumps: view.jumps + 1 });

  if (!hasMap) {
    return (
      <Screen title={t('hotel.spot')}>
        <EmptyState title={t('hotel.pin.noMap.title')} message={t('hotel.pin.noMap.message')} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('hotel.spot')}
      footer={
        <Button
          icon="check"
          label={t('hotel.itIsHere')}
          disabled={!pin}
          onPress={() => pin && choose(pin)}
        />
      }
    >
      <Card>
        <Text>{t('hotel.pin.hint')}</Text>
      </Card>
      <MapCard
        key={view.jumps}
        label={t('hotel.pin.map')}
        around={[view.centre]}
        pin={pin}
        showsPosition={locationAllowed}
        onPick={setPin}
      />
      <Chips
        chips={[
          { label: t('hotel.pin.mecca'), icon: 'cube', onPress: () => jumpTo(KAABA) },
          { label: t('hotel.pin.medina'), icon: 'mosque', onPress: () => jumpTo(PROPHETS_MOSQUE) },
        ]}
      />
    </Screen>
  );
}
