import { createStore } from 'zustand/vanilla';
import { translator } from '../../locales/i18n';
import type { NotificationService } from '../../services/notifications';
import type { Permission } from '../../services/permission';
import { type Alert, TEST_ALERT_ID } from '../../utils/alerts/alert';
import type { AlertHealth } from '../../utils/alerts/faults';
import { planAlerts } from '../../utils/alerts/plan';
import { quietened } from '../../utils/alerts/quiet';
import type { AlertSound } from '../../utils/alerts/sounds';
import { createSerialQueue, type SerialQueue } from '../../utils/async/serialQueue';
import type { City } from '../../utils/cities/city';
import type { PreferencesStore } from '../preferencesStore';
import type { StoreDeps } from '../storeDeps';
import type { TimesStore } from '../times/timesStore';
import type { AlertChoiceStores } from './alertChoicesStore';
import { matchPlan } from './alertSync';

/** How the last sync left the phone. */
type AlertReport = AlertHealth & { permission: Permission; plan: Alert[]; city?: City };

export type AlertsDeps = StoreDeps &
  AlertChoiceStores & { preferences: PreferencesStore; times: TimesStore };

/**
 * Erasing the data makes a new store. It shares the old one's queue, so that a sync which is still
 * under way cannot bring the erased alerts back.
 */
const queues = new WeakMap<NotificationService, SerialQueue>();

async function syncOnce(deps: AlertsDeps): Promise<AlertReport> {
  const { services } = deps;
  const times = deps.times.getState();
  const { language } = deps.preferences.getState();
  const wishes = { choices: deps.alertChoices.getState(), quietUntil: deps.quiet.getState().until };
  const plan = times
    ? planAlerts({
        ...times,
        ...wishes,
        language,
        media: services.media,
        now: services.clock.now(),
      })
    : [];

  // The plan goes in even without permission, which the pilgrim may give with the app closed.
  const outcome = await matchPlan(services, plan, language);
  const permission = await services.notifications.permission();
  return {
    ...outcome,
    permission,
    permitted: permission === 'granted',
    exact: services.exactAlarms.areAllowed(),
    plan,
    city: times?.place.city,
  };
}

/** Its state is null until the first sync has ended. */
export function createAlertsStore(deps: AlertsDeps) {
  const { clock, notifications } = deps.services;
  const store = createStore<AlertReport | null>(() => null);
  const enqueue = queues.get(notifications) ?? createSerialQueue();
  queues.set(notifications, enqueue);
  let waiting: Promise<void> | null = null;

  /** A sync reads its inputs when its turn comes, so one that is waiting serves every caller. */
  function sync(): Promise<void> {
    waiting ??= enqueue(async () => {
      waiting = null;
      store.setState(await syncOnce(deps), true);
    });
    return waiting;
  }

  /** Shows the system's dialog if it can still be shown. */
  async function askPermission(): Promise<Permission> {
    const answer = await notifications.requestPermission();
    await sync();
    return answer;
  }

  /** It is scheduled just as a prayer's alert is, so hearing it shows that those will ring. */
  async function sendTest(sound: AlertSound, delayMs: number): Promise<void> {
    const { language } = deps.preferences.getState();
    const words = translator(language)('alerts.test.alert', { returnObjects: true });
    const test = { id: TEST_ALERT_ID, at: clock.now() + delayMs, sound, ...words };
    const alert = quietened(test, deps.quiet.getState().until);
    await notifications.prepareSounds([alert.sound], language);
    await notifications.schedule(alert);
  }

  return { ...store, sync, askPermission, sendTest };
}

export type AlertsStore = ReturnType<typeof createAlertsStore>;
