import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { type Prayer, PRAYER_ICONS, PRAYERS } from '../../constants/prayers';
import { useLargeText, usePalette } from '../../hooks/useTheme';
import type { DayTimes } from '../../utils/prayer/timetable';
import { formatClock } from '../../utils/time/format';
import type { Instant, Zone } from '../../utils/time/zone';
import { Grid } from '../ui/Grid';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const LOOKS = {
  passed: { fill: 'card', ink: 'secondary' },
  next: { fill: 'primary', ink: 'onPrimary' },
  later: { fill: 'cell', ink: 'text' },
} as const;

type Standing = keyof typeof LOOKS;

type TimesGridProps = {
  times: DayTimes;
  zone: Zone;
  /** The next prayer's time. Without it, none is marked as passed or next. */
  nextAt?: Instant;
};

export function TimesGrid({ times, zone, nextAt }: TimesGridProps) {
  return (
    <Grid columns={useLargeText() ? 2 : 3}>
      {PRAYERS.map((prayer) => (
        <Cell
          key={prayer}
          prayer={prayer}
          clock={formatClock(times[prayer], zone)}
          standing={standingOf(times[prayer], nextAt)}
        />
      ))}
    </Grid>
  );
}

function standingOf(at: Instant, nextAt?: Instant): Standing {
  if (nextAt === undefined || at > nextAt) return 'later';
  return at === nextAt ? 'next' : 'passed';
}

function Cell({ prayer, clock, standing }: { prayer: Prayer; clock: string; standing: Standing }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { fill, ink } = LOOKS[standing];
  const name = t(`common.prayers.${prayer}`);

  return (
    <View
      accessible
      aria-label={`${name} ${clock}`}
      style={[styles.cell, { backgroundColor: palette[fill] }]}
    >
      <View style={styles.name}>
        <Icon name={standing === 'passed' ? 'check' : PRAYER_ICONS[prayer]} size="sm" ink={ink} />
        <Text ink={ink}>{name}</Text>
      </View>
      <Text variant="time" ink={ink}>
        {clock}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.cell,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
