import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { PRAYERS } from '../../constants/prayers';
import { usePrayerTimes } from '../../hooks/times/usePrayerTimes';
import { useLanguage } from '../../hooks/useLanguage';
import { usePalette, useTextScale } from '../../hooks/useTheme';
import type { CalendarDay } from '../../utils/time/calendarDay';
import { formatClock, formatDay } from '../../utils/time/format';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { CalendarName } from './CalendarName';
import { TimesGrid } from './TimesGrid';

/** Past this text size, seven columns no longer fit a 360-point screen. */
const LARGEST_TABLE_SCALE = 1.1;

type TimesTableProps = { days: CalendarDay[] };

export function TimesTable({ days }: TimesTableProps) {
  const { timetable } = usePrayerTimes();
  const fits = useTextScale() <= LARGEST_TABLE_SCALE;
  // A month is over 200 cells, so the tap is answered first and the rows follow.
  const drawnDays = useDeferredValue(days, []);

  return (
    <Card style={[styles.card, fits && styles.tight]}>
      {fits && <Heads />}
      {drawnDays.map((day, index) =>
        fits ? (
          <DayLine key={day} day={day} striped={index % 2 === 1} />
        ) : (
          <DayBlock key={day} day={day} />
        ),
      )}
      <View style={styles.foot}>
        <CalendarName timetable={timetable} />
      </View>
    </Card>
  );
}

function Heads() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.line}>
      <View style={styles.date} />
      {PRAYERS.map((prayer) => (
        <Text key={prayer} variant="tab" ink="gold" align="center" style={styles.time}>
          {t(`times.columns.${prayer}`)}
        </Text>
      ))}
    </View>
  );
}

const DayLine = memo(function DayLine({ day, striped }: { day: CalendarDay; striped: boolean }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const { timetable, today, zone } = usePrayerTimes();
  const times = timetable.timesOn(day);
  const ink = day === today ? 'onPrimary' : 'text';
  const spoken = PRAYERS.map(
    (prayer) => `${t(`common.prayers.${prayer}`)} ${formatClock(times[prayer], zone)}`,
  );

  return (
    <View
      accessible
      aria-label={`${formatDay(day, 'withWeekday', language)}: ${spoken.join(', ')}`}
      style={[
        styles.line,
        striped && { backgroundColor: palette.cell },
        day === today && { backgroundColor: palette.primary },
      ]}
    >
      <View style={styles.date}>
        <Text variant="strong" ink={ink}>
          {formatDay(day, 'dayNumber', language)}
        </Text>
        <Text variant="tab" ink={day === today ? ink : 'secondary'}>
          {formatDay(day, 'weekdayShort', language)}
        </Text>
      </View>
      {PRAYERS.map((prayer) => (
        <Text key={prayer} variant="secondary" ink={ink} align="center" style={styles.time}>
          {formatClock(times[prayer], zone)}
        </Text>
      ))}
    </View>
  );
});

const DayBlock = memo(function DayBlock({ day }: { day: CalendarDay }) {
  const language = useLanguage();
  const { timetable, today, zone } = usePrayerTimes();
  return (
    <View style={styles.block}>
      <Text role="heading" variant="strong" ink={day === today ? 'primary' : 'text'} align="center">
        {formatDay(day, 'withWeekday', language)}
      </Text>
      <TimesGrid times={timetable.timesOn(day)} zone={zone} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { padding: SPACE.md },
  tight: { padding: SPACE.xs, paddingVertical: SPACE.md, gap: 0 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    paddingRight: 2,
    borderRadius: SPACE.sm,
  },
  date: { width: 38, alignItems: 'center' },
  time: { flex: 1 },
  block: { gap: SPACE.sm },
  foot: { paddingTop: SPACE.sm },
});
