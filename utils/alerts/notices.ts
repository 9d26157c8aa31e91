import type { Language } from '../../constants/languages';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { translator } from '../../locales/i18n';
import { addDays, dayAt, startOfDay } from '../time/calendarDay';
import type { Instant, Zone } from '../time/zone';
import type { Alert } from './alert';
import { PHONE_TONE, SILENCE } from './sounds';

/** Mid-morning, when people are awake and no congregation is praying. */
const WARNING_HOUR = 10;

/**
 * Only opening the app plans more. One notice says so the day before the last alert. The other
 * follows that alert in silence, to be found on the lock screen.
 */
export function openAppNotices(lastAt: Instant, zone: Zone, language: Language): Alert[] {
  const { ending, ended } = translator(language)('alerts.notices', { returnObjects: true });
  const dayBefore = startOfDay(addDays(dayAt(lastAt, zone), -1), zone);
  return [
    { id: 'ending', at: dayBefore + WARNING_HOUR * HOUR_MS, sound: PHONE_TONE, ...ending },
    { id: 'ended', at: lastAt + MINUTE_MS, sound: SILENCE, ...ended },
  ];
}
