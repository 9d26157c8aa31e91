import type { Stop } from '../../services/liveValue';
import type { BaseDeps } from '../../stores/baseStores';
import { createChatStore } from '../../stores/chatStore';
import { openConsentStore } from '../../stores/consentStore';
import { openCurrencyPairStore } from '../../stores/currencyPairStore';
import { createGuestBackend } from '../../stores/guestBackend';
import { openRatesStore } from '../../stores/ratesStore';
import type { Stores } from '../../stores/stores';
import type { AccessStores } from '../access/stores';

export async function openOnlineStores(deps: BaseDeps & AccessStores) {
  const guestBackend = createGuestBackend(deps.services.backend, () => deps.access.getState().code);
  return {
    guestBackend,
    consent: await openConsentStore(deps),
    chat: createChatStore({ ...deps, guestBackend }),
    rates: await openRatesStore({ ...deps, guestBackend }),
    currencyPair: await openCurrencyPairStore(deps),
  };
}

export type OnlineStores = Awaited<ReturnType<typeof openOnlineStores>>;

export function onlineStarts(deps: BaseDeps & Stores): Stop[] {
  return [deps.rates.startPrefetch(), deps.chat.abandon];
}
