import { clockAt } from '../../dev/world';
import { ofPrayers } from './alertPlan';
import { SAMPLE_ADHANS } from './media';
import { createPhone } from './phone';

/** A phone that has allowed everything, with a build that has adhans. */
export async function createAdhanPhone(knobs = {}) {
  const phone = await createPhone({ location: 'granted', notifications: 'granted', ...knobs });
  phone.services.media.adhans.push(...SAMPLE_ADHANS);
  return phone;
}

export const scheduled = (phone) => phone.services.notifications.tray.getState().scheduled;

export const delivered = (phone) => phone.services.notifications.tray.getState().delivered;

export const scheduledFor = (phone, prayer) =>
  scheduled(phone).filter((alert) => alert.prayer === prayer);

export const citiesNamedIn = (alerts) => [
  ...new Set(ofPrayers(alerts).map(({ body }) => body.split(' · ')[0])),
];

/** Time passes with the app away. */
export function stayAwayUntil(phone, time) {
  phone.world.setState({ active: false, ...clockAt(new Date(time).getTime()) });
}
