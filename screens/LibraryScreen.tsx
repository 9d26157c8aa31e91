import { useTranslation } from 'react-i18next';
import { LibraryTile } from '../components/features/LibraryTile';
import { Screen } from '../components/ui/Screen';
import { useQuranBookmark } from '../hooks/useQuranBookmark';

export function LibraryScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('home.tabs.Library')}>
      <LibraryTile feature="Guide" bookmark="" />
      <LibraryTile feature="HolyPlaces" bookmark="" />
      <LibraryTile feature="Quran" bookmark={useQuranBookmark()} />
    </Screen>
  );
}
