import { IslamicUmalquraCalendar, parseDate, toCalendar } from '@internationalized/date';
import { addDays, type CalendarDay } from '../time/calendarDay';

type HijriDate = { year: number; month: number; day: number };

const RAMADAN = 9;
const ummAlQura = new IslamicUmalquraCalendar();

/** Months run from 1 to 12. A moon sighting can move the date by a day: that is the correction. */
export function hijriDate(day: CalendarDay, correction: number): HijriDate {
  const date = toCalendar(parseDate(addDays(day, correction)), ummAlQura);
  return { year: date.year, month: date.month, day: date.day };
}

export function isRamadan(day: CalendarDay, correction: number): boolean {
  return hijriDate(day, correction).month === RAMADAN;
}
