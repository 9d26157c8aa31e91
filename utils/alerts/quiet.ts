import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import type { Instant } from '../time/zone';
import type { Alert } from './alert';
import { SILENCE } from './sounds';

export const QUIET_HOURS = [1, 3, 8] as const;

/** Rounded up to the whole minute that the pilgrim is told. */
export function quietEnd(now: Instant, hours: number): Instant {
  return Math.ceil(now / MINUTE_MS) * MINUTE_MS + hours * HOUR_MS;
}

/** Silence is planned into each alert, so sound returns with the app closed. */
export function quietened(alert: Alert, quietUntil: Instant): Alert {
  return alert.at < quietUntil ? { ...alert, sound: SILENCE } : alert;
}
