import type { Language } from '../../constants/languages';
import { PRAYERS } from '../../constants/prayers';
import { translator } from '../../locales/i18n';
import { cityName } from '../cities/city';
import type { Place } from '../place/place';
import { eventsFrom, type PrayerInterval } from '../prayer/events';
import type { Timetable } from '../prayer/timetable';
import { formatClock } from '../time/format';
import type { Instant, Zone } from '../time/zone';

const DAYS = 7;

/** The wait for one time. The Swift and Kotlin in modules/refik-system read these fields by name. */
type CountdownEntry = { from: Instant; at: Instant; prayer: string; clock: string };

export type CountdownWeek = {
  /** What Android's settings call the notification. */
  title: string;
  city: string;
  entries: CountdownEntry[];
};

type Times = { place: Place; zone: Zone; timetable: Timetable; interval: PrayerInterval };

/** Everything that the lock screen will say for a week, starting with the wait that is under way. */
export function countdownWeek(times: Times, language: Language): CountdownWeek {
  const { place, zone, timetable, interval } = times;
  const t = translator(language);
  const coming = eventsFrom(timetable, interval.previous.day, DAYS + 1)
    .filter(({ at }) => at > interval.previous.at)
    .slice(0, DAYS * PRAYERS.length);

  return {
    title: t('countdown.title'),
    city: cityName(place.city, language),
    entries: coming.map(({ prayer, at }, index) => ({
      from: (coming[index - 1] ?? interval.previous).at,
      at,
      prayer: t(`common.prayers.${prayer}`),
      clock: formatClock(at, zone),
    })),
  };
}
