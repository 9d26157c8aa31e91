import { createAdhanStore } from './adhanStore';
import { type AlertChoiceStores, openAlertChoiceStores } from './alertChoicesStore';
import { type AlertsDeps, createAlertsStore } from './alertsStore';

/** The saved choices load first, so that no plan is ever made from defaults in their place. */
export async function openAlertStores(base: Omit<AlertsDeps, keyof AlertChoiceStores>) {
  const saved = await openAlertChoiceStores(base);
  const deps = { ...base, ...saved };
  return { ...saved, alerts: createAlertsStore(deps), adhan: createAdhanStore(deps) };
}
