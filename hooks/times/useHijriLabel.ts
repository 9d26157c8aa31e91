import { useTranslation } from 'react-i18next';
import { hijriDate } from '../../utils/prayer/hijri';
import type { CalendarDay } from '../../utils/time/calendarDay';
import { usePrayerTimes } from './usePrayerTimes';

/** `3 Ramazan`, and the same with its year. */
export function useHijriLabel(day: CalendarDay) {
  const { t } = useTranslation();
  const hijri = hijriDate(day, usePrayerTimes().settings.hijriCorrection);
  const month = t('times.hijriMonths', { returnObjects: true })[hijri.month - 1];
  const short = [hijri.day, month].join(' ');
  return { short, withYear: `${short} ${hijri.year}` };
}
