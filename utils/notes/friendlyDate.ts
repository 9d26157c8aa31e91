import type { Language } from '../../constants/languages';
import { translator } from '../../locales/i18n';
import { addDays, type CalendarDay, dayAt } from '../time/calendarDay';
import { formatClock, formatDay } from '../time/format';
import type { Instant, Zone } from '../time/zone';

type Reader = { today: CalendarDay; zone: Zone; language: Language };

/** `Bugün 09:12`, `Dün 21:40`, `6 Şubat`, or `6 Şubat 2026` in another year. */
export function friendlyDate(instant: Instant, { today, zone, language }: Reader): string {
  const t = translator(language);
  const day = dayAt(instant, zone);
  if (day === today) return `${t('common.today')} ${formatClock(instant, zone)}`;
  if (day === addDays(today, -1)) return `${t('common.yesterday')} ${formatClock(instant, zone)}`;
  const thisYear = day.slice(0, 4) === today.slice(0, 4);
  return formatDay(day, thisYear ? 'dayMonth' : 'dayMonthYear', language);
}
