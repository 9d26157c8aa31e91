import type { Language } from '../../constants/languages';
import { addDays, type CalendarDay, daysFrom, daysOfMonth, startOfMonth } from './calendarDay';
import { formatDay } from './format';

export const SPANS = ['day', 'week', 'month'] as const;

/** How much of the calendar is shown. A week is the seven days from a day. */
export type Span = (typeof SPANS)[number];

const DAYS_IN = { day: 1, week: 7 };

export function daysOfSpan(span: Span, day: CalendarDay): CalendarDay[] {
  return span === 'month' ? daysOfMonth(day) : daysFrom(day, DAYS_IN[span]);
}

export function stepSpan(span: Span, day: CalendarDay, steps: number): CalendarDay {
  return span === 'month' ? startOfMonth(day, steps) : addDays(day, steps * DAYS_IN[span]);
}

export function formatSpan(span: Span, day: CalendarDay, language: Language): string {
  if (span === 'day') return formatDay(day, 'withWeekday', language);
  if (span === 'month') return formatDay(day, 'monthYear', language);
  const ends = [day, addDays(day, DAYS_IN.week - 1)];
  return ends.map((end) => formatDay(end, 'dayMonth', language)).join(' – ');
}
