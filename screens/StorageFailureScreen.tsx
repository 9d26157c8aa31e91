import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';

type StorageFailureScreenProps = { cause: string; onRetry: () => void };

export function StorageFailureScreen({ cause, onRetry }: StorageFailureScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen
      title="Refik"
      back={false}
      footer={<Button icon="refresh" label={t('common.retry')} onPress={onRetry} />}
    >
      <StatusBar style="dark" />
      <EmptyState
        title={t('common.storageFailure.title')}
        message={t('common.storageFailure.message')}
      >
        <Text selectable variant="secondary" ink="secondary" align="center">
          {cause}
        </Text>
      </EmptyState>
    </Screen>
  );
}
