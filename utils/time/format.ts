import dayjs from 'dayjs';
import 'dayjs/locale/tr';
import utc from 'dayjs/plugin/utc';
import type { Language } from '../../constants/languages';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { CalendarDay } from './calendarDay';
import type { Instant, Zone } from './zone';

dayjs.extend(utc);

const DAY_PATTERNS = {
  dayMonth: { tr: 'D MMMM', en: 'D MMMM' },
  dayMonthYear: { tr: 'D MMMM YYYY', en: 'D MMMM YYYY' },
  withWeekday: { tr: 'D MMMM dddd', en: 'dddd D MMMM' },
  monthYear: { tr: 'MMMM YYYY', en: 'MMMM YYYY' },
  weekdayShort: { tr: 'ddd', en: 'ddd' },
  dayNumber: { tr: 'D', en: 'D' },
};

type DayPattern = keyof typeof DAY_PATTERNS;

export function formatDay(day: CalendarDay, pattern: DayPattern, language: Language): string {
  return dayjs.utc(day).locale(language).format(DAY_PATTERNS[pattern][language]);
}

function twoDigits(value: number): string {
  return String(Math.floor(value)).padStart(2, '0');
}

/** `05:39`. Both calendars print a 24-hour clock. */
export function formatClock(instant: Instant, zone: Zone): string {
  const sinceMidnight = (instant + zone.offsetAt(instant)) % DAY_MS;
  return `${twoDigits(sinceMidnight / HOUR_MS)}:${twoDigits((sinceMidnight % HOUR_MS) / MINUTE_MS)}`;
}

/** `1:24:07`. It rounds up, so it shows zero only when the time has come. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return `${Math.floor(seconds / 3600)}:${twoDigits((seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
}
