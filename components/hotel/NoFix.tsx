import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { LivePosition } from '../../hooks/place/useLivePosition';
import { usePalette } from '../../hooks/useTheme';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

type NoFixProps = { position: LivePosition };

export function NoFix({ position: { allowed, allow } }: NoFixProps) {
  const { t } = useTranslation();
  const { primary } = usePalette();
  const state = allowed ? 'searching' : 'refused';
  return (
    <EmptyState title={t(`hotel.noFix.${state}.title`)} message={t(`hotel.noFix.${state}.message`)}>
      {allowed ? (
        <ActivityIndicator aria-hidden size="large" color={primary} />
      ) : (
        <Button icon="crosshairs-gps" {...allow} />
      )}
    </EmptyState>
  );
}
