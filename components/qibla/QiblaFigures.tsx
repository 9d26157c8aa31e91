import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { usePrayerTimes } from '../../hooks/times/usePrayerTimes';
import { useLanguage } from '../../hooks/useLanguage';
import { useLargeText } from '../../hooks/useTheme';
import type { Coordinates } from '../../utils/geo/coordinates';
import { formatBearing } from '../../utils/geo/formatBearing';
import { formatDistance } from '../../utils/geo/formatDistance';
import { qiblaTime } from '../../utils/qibla/qiblaTime';
import { formatClock } from '../../utils/time/format';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';

type QiblaFiguresProps = { position: Coordinates; bearing: number; km: number };

export const QiblaFigures = memo(function QiblaFigures({
  position,
  bearing,
  km,
}: QiblaFiguresProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const largeText = useLargeText();
  const { today, zone } = usePrayerTimes();
  const sunTime = qiblaTime(position, today);

  return (
    <Card style={styles.card}>
      <View style={[styles.figures, !largeText && styles.row]}>
        <Figure label={t('qibla.bearing')} value={formatBearing(bearing)} />
        <Figure label={t('qibla.distance')} value={formatDistance(km, language)} />
        <Figure
          label={t('qibla.sunTime')}
          value={sunTime ? formatClock(sunTime, zone) : t('qibla.noSunTime')}
        />
      </View>
      <Divider />
      <Text variant="secondary" ink="secondary" align="center">
        {t(sunTime ? 'qibla.sunHint' : 'qibla.noSunHint')}
      </Text>
    </Card>
  );
});

type FigureProps = { label: string; value: string };

function Figure({ label, value }: FigureProps) {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`}>
      <Text variant="secondary" ink="secondary" align="center">
        {label}
      </Text>
      <Text variant="time" align="center">
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.md },
  figures: { gap: SPACE.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
