import { type Prayer, PRAYERS } from '../../constants/prayers';
import { addDays, type CalendarDay, dayAt, daysFrom } from '../time/calendarDay';
import type { Instant, Zone } from '../time/zone';
import type { Timetable } from './timetable';

/** `day` is the row of the calendar. A northern Isha can fall after that day's midnight. */
export type PrayerEvent = { prayer: Prayer; day: CalendarDay; at: Instant };

export type PrayerInterval = { previous: PrayerEvent; next: PrayerEvent };

export function eventsFrom(
  timetable: Timetable,
  firstDay: CalendarDay,
  dayCount: number,
): PrayerEvent[] {
  return daysFrom(firstDay, dayCount)
    .flatMap((day) => {
      const times = timetable.timesOn(day);
      return PRAYERS.map((prayer) => ({ prayer, day, at: times[prayer] }));
    })
    .sort((a, b) => a.at - b.at);
}

/** At the very instant of a time, that time is `previous`. */
export function prayerInterval(timetable: Timetable, now: Instant, zone: Zone): PrayerInterval {
  const events = eventsFrom(timetable, addDays(dayAt(now, zone), -1), 3);
  const nextIndex = events.findIndex((event) => event.at > now);
  const previous = events[nextIndex - 1];
  const next = events[nextIndex];
  if (!previous || !next) throw new Error(`The timetable was not made for ${zone.name}.`);
  return { previous, next };
}
