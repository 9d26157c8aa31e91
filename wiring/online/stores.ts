import type { Stop } from '../../services/liveValue';
import type { BaseDeps } from '../../stores/baseStores';
import { openConsentStore } from '../../stores/consentStore';
import { createGuestBackend } from '../../stores/guestBackend';
import type { Stores } from '../../stores/stores';
import type { AccessStores } from '../access/stores';

export async function openOnlineStores(deps: BaseDeps & AccessStores) {
  const guestBackend = createGuestBackend(deps.services.backend, () => deps.access.getState().code);
  return { guestBackend, consent: await openConsentStore(deps) };
}

export type OnlineStores = Awaited<ReturnType<typeof openOnlineStores>>;

export function onlineStarts(_deps: BaseDeps & Stores): Stop[] {
  return [];
}
