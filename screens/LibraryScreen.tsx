import { useTranslation } from 'react-i18next';
import { LibraryTile } from '../components/features/LibraryTile';
import { RecitationPlayer } from '../components/quran/RecitationPlayer';
import { Screen } from '../components/ui/Screen';
import { useGuideBookmark } from '../hooks/guide/useGuideBookmark';
import { useHolyPlacesBookmark } from '../hooks/holyPlaces/useHolyPlacesBookmark';
import { useIsReciting } from '../hooks/quran/useIsReciting';
import { useQuranBookmark } from '../hooks/quran/useQuranBookmark';

export function LibraryScreen() {
  const { t } = useTranslation();
  const reciting = useIsReciting();
  return (
    <Screen title={t('home.tabs.Library')} footer={reciting && <RecitationPlayer />}>
      <LibraryTile feature="Guide" bookmark={useGuideBookmark()} />
      <LibraryTile feature="HolyPlaces" bookmark={useHolyPlacesBookmark()} />
      <LibraryTile feature="Quran" bookmark={useQuranBookmark()} />
    </Screen>
  );
}
