import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { RecitationPlayer } from '../components/quran/RecitationPlayer';
import { SurahList } from '../components/quran/SurahList';
import { Screen } from '../components/ui/Screen';
import { SearchField } from '../components/ui/SearchField';
import { useStores } from '../hooks/useStores';
import { useLargeText } from '../hooks/useTheme';
import { searchSurahs } from '../utils/quran/searchSurahs';
import { verseExists } from '../utils/quran/surahs';

export function QuranScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reciting = useStore(useStores().recitation, ({ track }) => track !== null);
  const largeText = useLargeText();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());

  function openOnlyMatch() {
    const [match, another] = searchSurahs(typed);
    if (!match || another) return;
    const place = { surah: match.surah.number, verse: match.verse };
    if (verseExists({ ...place, verse: place.verse ?? 1 })) navigation.navigate('Surah', place);
  }

  return (
    <Screen
      title={t('features.Quran.title')}
      scroll={false}
      pinned={
        <SearchField
          label={t('quran.search')}
          placeholder={t(largeText ? 'quran.search' : 'quran.searchHint')}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={openOnlyMatch}
        />
      }
      footer={reciting && <RecitationPlayer />}
    >
      <SurahList query={query} />
    </Screen>
  );
}
