import { openAlertStores } from './alertStores';
import { openBaseStores } from './baseStores';
import { createChatStore } from './chatStore';
import { openConsentStore } from './consentStore';
import { openCurrencyPairStore } from './currencyPairStore';
import { openGuideStore } from './guideStore';
import { openHolyPlacesStore } from './holyPlacesStore';
import { openHotelStore } from './hotelStore';
import { createNotesStore } from './notesStore';
import { openQuranStores } from './quranStores';
import { openRatesStore } from './ratesStore';
import type { StoreDeps } from './storeDeps';
import { openTranslateStores } from './translateStores';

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
