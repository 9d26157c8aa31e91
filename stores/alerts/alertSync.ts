import type { Language } from '../../constants/languages';
import { HOUR_MS } from '../../constants/time';
import type { Services } from '../../services/services';
import type { Alert } from '../../utils/alerts/alert';
import { changesToMatch } from '../../utils/alerts/changes';
import type { AlertHealth } from '../../utils/alerts/faults';
import { type AlertSound, SILENCE } from '../../utils/alerts/sounds';

type Outcome = Pick<AlertHealth, 'scheduled' | 'muting'>;

function soundsIn(alerts: Alert[]): AlertSound[] {
  return [...new Set(alerts.map(({ sound }) => sound))];
}

/** One request that the phone refuses keeps none of the others from being made. */
async function allWorked(requests: Promise<void>[]): Promise<boolean> {
  const results = await Promise.allSettled(requests);
  return results.every(({ status }) => status === 'fulfilled');
}

/** Makes the phone match the plan. It never rejects: a failure is a fault for the pilgrim to see. */
export async function matchPlan(
  { notifications, clock }: Services,
  plan: Alert[],
  language: Language,
): Promise<Outcome> {
  // With about 25 of an app's notifications left uncleared, Android drops its new ones unheard.
  notifications.dismissBefore(clock.now() - HOUR_MS).catch(() => undefined);

  try {
    await notifications.prepareSounds(soundsIn(plan), language);
    const { cancel, issue } = changesToMatch(plan, await notifications.pending(), clock.now());
    // Cancelling comes first, so that the old week and the new never add up to more than 64.
    const cancelled = await allWorked(cancel.map((id) => notifications.cancel(id)));
    const issued = await allWorked(issue.map((alert) => notifications.schedule(alert)));

    const audible = soundsIn(plan.filter(({ prayer, sound }) => prayer && sound !== SILENCE));
    const muting = audible.length > 0 ? await notifications.muting(audible) : null;
    return { scheduled: cancelled && issued, muting };
  } catch {
    return { scheduled: false, muting: null };
  }
}
