import { openAlertStores } from './alerts/alertStores';
import { openBaseStores } from './baseStores';
import { openGuideStore } from './guide/guideStore';
import { openHolyPlacesStore } from './holyPlacesStore';
import { openHotelStore } from './hotel/hotelStore';
import { createNotesStore } from './notes/notesStore';
import { createChatStore } from './online/chatStore';
import { openConsentStore } from './online/consentStore';
import { openCurrencyPairStore } from './online/currencyPairStore';
import { openRatesStore } from './online/ratesStore';
import { openQuranStores } from './quran/quranStores';
import type { StoreDeps } from './storeDeps';
import { openTranslateStores } from './translate/translateStores';

/** Home waits for this, so it only reads small records: no network, no GPS and no long list. */
export async function openStores(outside: StoreDeps) {
  const base = await openBaseStores(outside);
  const deps = { ...outside, ...base };
  return {
    ...base,
    ...(await openAlertStores(deps)),
    ...(await openQuranStores(deps)),
    ...(await openTranslateStores(deps)),
    chat: createChatStore(deps),
    consent: await openConsentStore(deps),
    currencyPair: await openCurrencyPairStore(deps),
    guide: await openGuideStore(deps),
    holyPlaces: await openHolyPlacesStore(deps),
    hotel: await openHotelStore(deps),
    notes: createNotesStore(deps),
    rates: await openRatesStore(deps),
  };
}

export type Stores = Awaited<ReturnType<typeof openStores>>;
