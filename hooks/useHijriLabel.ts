import { useTranslation } from 'react-i18next';
import { hijriDate } from '../utils/prayer/hijri';
import type { CalendarDay } from '../utils/time/calendarDay';
import { usePrayerTimes } from './usePrayerTimes';

/** `3 Ramazan 1448`. */
export function useHijriLabel(day: CalendarDay): string {
  const { t } = useTranslation();
  const hijri = hijriDate(day, usePrayerTimes().settings.hijriCorrection);
  const month = t('times.hijriMonths', { returnObjects: true })[hijri.month - 1];
  return [hijri.day, month, hijri.year].join(' ');
}
