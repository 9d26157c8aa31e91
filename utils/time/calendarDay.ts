import { DAY_MS } from '../../constants/time';
import type { Instant, Zone } from './zone';

/** A date as people write it, with no zone: `2027-02-10`. */
export type CalendarDay = string;

function utcDay(instant: Instant): CalendarDay {
  return new Date(instant).toISOString().slice(0, 10);
}

/** 00:00 UTC of the day. */
export function utcMidnight(day: CalendarDay): Instant {
  return Date.parse(day);
}

/** False for a day that no calendar has, such as 30 February. */
export function isCalendarDay(text: string): boolean {
  const midnight = utcMidnight(text);
  return !Number.isNaN(midnight) && utcDay(midnight) === text;
}

export function dayAt(instant: Instant, zone: Zone): CalendarDay {
  return utcDay(instant + zone.offsetAt(instant));
}

export function addDays(day: CalendarDay, count: number): CalendarDay {
  return utcDay(utcMidnight(day) + count * DAY_MS);
}

export function daysFrom(first: CalendarDay, count: number): CalendarDay[] {
  return Array.from({ length: count }, (_, index) => addDays(first, index));
}

export function startOfDay(day: CalendarDay, zone: Zone): Instant {
  const midnight = utcMidnight(day);
  return midnight - zone.offsetAt(midnight - zone.offsetAt(midnight));
}

/** The first day of the month that is `count` months from the day's own. */
export function startOfMonth(day: CalendarDay, count = 0): CalendarDay {
  const date = new Date(utcMidnight(day));
  return utcDay(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + count, 1));
}

export function daysOfMonth(day: CalendarDay): CalendarDay[] {
  const first = startOfMonth(day);
  return daysFrom(first, (utcMidnight(startOfMonth(day, 1)) - utcMidnight(first)) / DAY_MS);
}
