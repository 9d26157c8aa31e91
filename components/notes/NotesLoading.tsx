import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { usePalette } from '../../hooks/useTheme';
import { Banner } from '../ui/Banner';
import { Screen } from '../ui/Screen';

export function NotesLoading() {
  const { t } = useTranslation();
  const { text } = usePalette();
  const { notes } = useStores();
  const failed = useStore(notes, ({ loading }) => loading === 'failed');

  return (
    <Screen title={t('features.Notes.title')}>
      {failed ? (
        <Banner
          tone="fault"
          icon="alert-circle"
          message={t('notes.loadFailed')}
          actions={[{ label: t('common.retry'), onPress: () => void notes.load() }]}
        />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={text} />
      )}
    </Screen>
  );
}
