import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PLACE_QUERY_LIMIT } from '../api/contract';
import { FoundPlaces } from '../components/hotel/FoundPlaces';
import { FailureBanner } from '../components/online/FailureBanner';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { SearchField } from '../components/ui/SearchField';
import { usePlaceSearch } from '../hooks/hotel/usePlaceSearch';

export function HotelSearchScreen() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { reply, searching, search } = usePlaceSearch();

  function submit() {
    Keyboard.dismiss();
    void search(typed);
  }

  return (
    <Screen
      title={t('hotel.search.title')}
      pinned={
        <SearchField
          autoFocus
          label={t('hotel.search.field')}
          value={typed}
          maxLength={PLACE_QUERY_LIMIT}
          onChangeText={setTyped}
          onSubmitEditing={submit}
        />
      }
      footer={
        <Button
          icon="magnify"
          label={t('hotel.search.submit')}
          disabled={!typed.trim()}
          busy={searching}
          onPress={submit}
        />
      }
    >
      {!reply && <Banner icon="lightbulb-on-outline" message={t('hotel.search.hint')} />}
      {reply?.ok === true && <FoundPlaces places={reply.value.places} />}
      {reply?.ok === false && <FailureBanner failure={reply.failure} onRetry={submit} />}
    </Screen>
  );
}
