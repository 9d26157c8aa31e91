import { type Prayer, PRAYERS } from '../../constants/prayers';
import { MINUTE_MS } from '../../constants/time';
import { type CalendarDay, utcMidnight } from '../time/calendarDay';
import type { Instant } from '../time/zone';

export const DAY_MINUTES = 1440;

/** A day's times in minutes after 00:00 UTC of its date. They can be negative or past 1440. */
export type DayMinutes = Record<Prayer, number>;

/** One method at one point. */
export type Calendar = (day: CalendarDay) => DayMinutes;

export function byPrayer<Value>(valueOf: (prayer: Prayer) => Value): Record<Prayer, Value> {
  return {
    imsak: valueOf('imsak'),
    sunrise: valueOf('sunrise'),
    dhuhr: valueOf('dhuhr'),
    asr: valueOf('asr'),
    maghrib: valueOf('maghrib'),
    isha: valueOf('isha'),
  };
}

export function toInstants(times: DayMinutes, day: CalendarDay): Record<Prayer, Instant> {
  const midnight = utcMidnight(day);
  return byPrayer((prayer) => midnight + times[prayer] * MINUTE_MS);
}

/** False too when a time is NaN, which is how a missing sunrise or sunset shows. */
export function isInOrder(times: DayMinutes): boolean {
  let previous = times.isha - DAY_MINUTES;
  for (const prayer of PRAYERS) {
    if (!(times[prayer] > previous)) return false;
    previous = times[prayer];
  }
  return true;
}
