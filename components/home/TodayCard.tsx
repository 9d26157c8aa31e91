import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { usePrayerTimes } from '../../hooks/times/usePrayerTimes';
import { CalendarName } from '../times/CalendarName';
import { TimesGrid } from '../times/TimesGrid';
import { Card } from '../ui/Card';

export function TodayCard() {
  const { timetable, today, interval, zone } = usePrayerTimes();
  return (
    <Card style={styles.card}>
      <TimesGrid times={timetable.timesOn(today)} zone={zone} nextAt={interval.next.at} />
      <CalendarName timetable={timetable} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.md, gap: SPACE.sm },
});
