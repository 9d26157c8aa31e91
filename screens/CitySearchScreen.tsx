import type { StaticScreenProps } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CityResults } from '../components/place/CityResults';
import { CityShortcuts } from '../components/place/CityShortcuts';
import { Banner } from '../components/ui/Banner';
import { Screen } from '../components/ui/Screen';
import { SearchField } from '../components/ui/SearchField';
import { useLeave } from '../hooks/useLeave';
import { useWrite } from '../hooks/useOverlays';
import { useStores } from '../hooks/useStores';
import type { City } from '../utils/cities/city';

type CitySearchScreenProps = StaticScreenProps<{ after: 'refused' | 'noFix' } | undefined>;

export function CitySearchScreen({ route }: CitySearchScreenProps) {
  const { t } = useTranslation();
  const leave = useLeave();
  const { place } = useStores();
  const write = useWrite();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const reason = route.params?.after;

  const choose = useCallback(
    (city: City) => {
      void write(place.chooseCity(city));
      leave();
    },
    [leave, place, write],
  );

  return (
    <Screen
      title={t('location.chooseCity')}
      pinned={<SearchField label={t('location.search')} value={typed} onChangeText={setTyped} />}
    >
      {!query && reason && <Banner icon="map-marker-off" message={t(`location.${reason}`)} />}
      {query ? (
        <CityResults query={query} onChoose={choose} />
      ) : (
        <CityShortcuts onChoose={choose} onLocated={leave} />
      )}
    </Screen>
  );
}
