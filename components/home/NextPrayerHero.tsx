import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import { usePrayerTimes } from '../../hooks/times/usePrayerTimes';
import { useNow } from '../../hooks/useNow';
import type { PrayerInterval } from '../../utils/prayer/events';
import { isRamadan } from '../../utils/prayer/hijri';
import { dayAt } from '../../utils/time/calendarDay';
import { formatClock, formatCountdown } from '../../utils/time/format';
import type { Instant } from '../../utils/time/zone';
import { Hero } from '../ui/Hero';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

function useHeading() {
  const { interval, settings, today, zone } = usePrayerTimes();
  const { prayer, day, at } = interval.next;
  const fasting = isRamadan(day, settings.hijriCorrection);
  if (fasting && prayer === 'maghrib') return 'home.untilIftar';
  if (fasting && prayer === 'imsak') return 'home.untilSahurEnds';
  return dayAt(at, zone) === today ? 'home.next' : 'home.nextTomorrow';
}

export function NextPrayerHero() {
  const { t } = useTranslation();
  const { interval, zone } = usePrayerTimes();
  const heading = useHeading();
  const { prayer, at } = interval.next;

  return (
    <Hero>
      <View style={styles.row}>
        <View accessible style={styles.next}>
          <Text ink="onGradient">{t(heading)}</Text>
          <Text variant="time" ink="onGradient">
            {t(`common.prayers.${prayer}`)}{' '}
            <Text variant="time" ink="goldOnGradient">
              {formatClock(at, zone)}
            </Text>
          </Text>
        </View>
        <Countdown until={at} />
      </View>
      <IntervalBar {...interval} />
    </Hero>
  );
}

function Countdown({ until }: { until: Instant }) {
  const { t } = useTranslation();
  const remainingMs = until - useNow(SECOND_MS);
  const minutes = Math.ceil(remainingMs / MINUTE_MS);
  const inWords = t('home.timeLeft', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });

  return (
    <Text role="timer" aria-label={inWords} variant="countdown" ink="onGradient">
      {formatCountdown(remainingMs)}
    </Text>
  );
}

function IntervalBar({ previous, next }: PrayerInterval) {
  const elapsed = useNow(MINUTE_MS) - previous.at;
  return <ProgressBar ink="goldOnGradient" fraction={elapsed / (next.at - previous.at)} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.xs,
  },
  next: { maxWidth: '100%' },
});
