import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FarHotelBanner } from '../components/hotel/FarHotelBanner';
import { HotelContact } from '../components/hotel/HotelContact';
import { HotelHero } from '../components/hotel/HotelHero';
import { NoHotel } from '../components/hotel/NoHotel';
import { MapCard } from '../components/map/MapCard';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Screen } from '../components/ui/Screen';
import { SideBySide } from '../components/ui/SideBySide';
import { useHotel } from '../hooks/hotel/useHotel';
import { useLastPosition } from '../hooks/place/useLastPosition';
import { useConfirm, useWrite } from '../hooks/useOverlays';
import { useStores } from '../hooks/useStores';

export function HotelScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStores().hotel;
  const hotel = useHotel();
  const position = useLastPosition();
  const confirm = useConfirm();
  const write = useWrite();
  if (!hotel) return <NoHotel />;

  async function remove() {
    const agreed = await confirm({
      title: t('hotel.remove.title'),
      message: t('hotel.remove.message'),
      confirmLabel: t('hotel.remove.confirm'),
      destructive: true,
    });
    if (agreed) await write(store.remove());
  }

  return (
    <Screen
      title={t('hotel.title')}
      footer={
        <Button
          icon="walk"
          label={t('hotel.takeMeThere')}
          onPress={() => navigation.navigate('HotelRoute')}
        />
      }
    >
      <FarHotelBanner from={position} hotel={hotel} />
      <HotelHero hotel={hotel} />
      <MapCard still label={t('hotel.map')} around={[hotel]} pin={hotel} />
      <HotelContact hotel={hotel} />
      <Card>
        <SideBySide>
          <Button
            kind="outline"
            icon="pencil"
            label={t('common.edit')}
            onPress={() => navigation.navigate('HotelForm')}
          />
          <Button
            kind="danger"
            icon="delete-outline"
            label={t('common.delete')}
            onPress={() => void remove()}
          />
        </SideBySide>
      </Card>
    </Screen>
  );
}
