import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { PRAYER_ICONS } from '../../constants/prayers';
import { usePrayerTimes } from '../../hooks/times/usePrayerTimes';
import { useLargeText, usePalette } from '../../hooks/useTheme';
import { eventsFrom } from '../../utils/prayer/events';
import type { CalendarDay } from '../../utils/time/calendarDay';
import { formatClock } from '../../utils/time/format';
import { AlertBell } from '../alerts/AlertBell';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { CalendarName } from './CalendarName';

type DayCardProps = { day: CalendarDay };

export function DayCard({ day }: DayCardProps) {
  const { t } = useTranslation();
  const { timetable, interval, zone } = usePrayerTimes();
  const { cell } = usePalette();
  const largeText = useLargeText();

  return (
    <Card style={styles.card}>
      {eventsFrom(timetable, day, 1).map(({ prayer, at }) => {
        const isNext = at === interval.next.at;
        const ink = isNext ? 'primary' : 'text';
        return (
          <View key={prayer} style={[styles.row, isNext && { backgroundColor: cell }]}>
            {!largeText && <Icon name={PRAYER_ICONS[prayer]} ink={isNext ? 'primary' : 'gold'} />}
            <View accessible style={styles.words}>
              <Text variant="cardTitle" ink={ink}>
                {t(`common.prayers.${prayer}`)}
              </Text>
              <Text variant="time" ink={ink}>
                {formatClock(at, zone)}
              </Text>
            </View>
            <AlertBell prayer={prayer} />
          </View>
        );
      })}
      <CalendarName timetable={timetable} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.sm, paddingBottom: SPACE.md, gap: SPACE.xs },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.cell,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
