import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { PRAYERS } from '../../constants/prayers';
import { usePlaceName, usePrayerTimes } from '../../hooks/times/usePrayerTimes';
import type { PrayerSettings } from '../../utils/prayer/settings';
import { timetableFor } from '../../utils/prayer/timetable';
import { formatClock } from '../../utils/time/format';
import { CalendarName } from '../times/CalendarName';
import { TimesGrid } from '../times/TimesGrid';
import { Text } from '../ui/Text';

type TimesPreviewProps = { settings: PrayerSettings };

/** Today's times as these settings would give them, and which of them saving would move. */
export function TimesPreview({ settings }: TimesPreviewProps) {
  const { t } = useTranslation();
  const { place, zone, today, timetable: saved } = usePrayerTimes();
  const city = usePlaceName();
  const timetable = useMemo(
    () => timetableFor(place.position, settings, zone),
    [place, settings, zone],
  );
  const before = saved.timesOn(today);
  const after = timetable.timesOn(today);

  return (
    <View aria-live="polite" style={styles.preview}>
      <Text variant="strong">{t('alerts.settings.preview', { city })}</Text>
      {PRAYERS.filter((prayer) => after[prayer] !== before[prayer]).map((prayer) => (
        <Text key={prayer} variant="label" ink="gold">
          {t('alerts.settings.change', {
            prayer: t(`common.prayers.${prayer}`),
            before: formatClock(before[prayer], zone),
            after: formatClock(after[prayer], zone),
          })}
        </Text>
      ))}
      <TimesGrid times={after} zone={zone} />
      <CalendarName timetable={timetable} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACE.sm },
});
