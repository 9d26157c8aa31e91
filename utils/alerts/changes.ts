import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { Instant } from '../time/zone';
import { type Alert, type PendingAlert, TEST_ALERT_ID } from './alert';

/** A request that reaches the system after its instant removes the alert that it was to renew. */
const REQUEST_MS = 2 * SECOND_MS;
/** The system may take a moment to show an alert that is due. */
const DELIVERY_MS = MINUTE_MS;

function isRinging({ at }: PendingAlert, now: Instant): boolean {
  return at - REQUEST_MS <= now && now < at + DELIVERY_MS;
}

/**
 * What makes the phone match the plan. Android goes on listing alarms that it has dropped, so a
 * planned alert is issued even if it is pending. One that is ringing just now is left alone.
 */
export function changesToMatch(plan: Alert[], pending: PendingAlert[], now: Instant) {
  const ringing = pending.filter((alert) => isRinging(alert, now));
  const kept = new Set([TEST_ALERT_ID, ...[...plan, ...ringing].map(({ id }) => id)]);

  return {
    cancel: pending.map(({ id }) => id).filter((id) => !kept.has(id)),
    issue: plan.filter(
      (alert) => !ringing.some(({ id, at }) => id === alert.id && at === alert.at),
    ),
  };
}
