import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useLargeText, usePalette } from '../../hooks/useTheme';
import { type CompassStatus, isFault } from '../../utils/compass/status';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { FaultPicture } from './FaultPicture';

type CompassWarningProps = { status: CompassStatus };

/** Why the heading cannot be trusted, and the cure. It is nothing while there is no fault. */
export function CompassWarning({ status }: CompassWarningProps) {
  const { t } = useTranslation();
  const { error } = usePalette();
  const largeText = useLargeText();
  const cure = isFault(status) ? t(`qibla.faults.${status}.title`) : null;

  useEffect(() => {
    if (cure) AccessibilityInfo.announceForAccessibility(cure);
  }, [cure]);

  if (!isFault(status)) return null;
  return (
    <Card role="alert" style={[largeText ? styles.stacked : styles.row, { borderColor: error }]}>
      <FaultPicture fault={status} />
      <View style={!largeText && styles.words}>
        <Text variant="label" ink="error">
          {t('qibla.unreliable')}
        </Text>
        <Text variant="cardTitle">{cure}</Text>
        <Text variant="secondary" ink="secondary">
          {t(`qibla.faults.${status}.message`)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  stacked: { flexDirection: 'column-reverse' },
  words: { flex: 1 },
});
