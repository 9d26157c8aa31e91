import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceCard } from '../components/holyPlaces/PlaceCard';
import { List } from '../components/ui/List';
import { Screen } from '../components/ui/Screen';
import { Segmented } from '../components/ui/Segmented';
import { useLiveFix } from '../hooks/place/useLiveFix';
import { usePrayerTimes } from '../hooks/times/usePrayerTimes';
import { holyPlacesIn } from '../utils/holyPlaces/catalogue';
import { HOLY_CITIES, type HolyPlace } from '../utils/holyPlaces/holyPlace';
import { cityToOpen } from '../utils/holyPlaces/whereabouts';

function renderPlace({ item }: { item: HolyPlace }) {
  return <PlaceCard place={item} />;
}

export function HolyPlacesScreen() {
  const { t } = useTranslation();
  const { position } = usePrayerTimes().place;
  const [city, setCity] = useState(() => cityToOpen(position));
  const cities = HOLY_CITIES.map((value) => ({ value, label: t(`places.cities.${value}`) }));
  useLiveFix();

  return (
    <Screen
      title={t('features.HolyPlaces.title')}
      scroll={false}
      pinned={
        <Segmented label={t('places.city')} options={cities} value={city} onChange={setCity} />
      }
    >
      <List
        key={city}
        data={holyPlacesIn(city)}
        keyExtractor={({ id }) => id}
        renderItem={renderPlace}
      />
    </Screen>
  );
}
