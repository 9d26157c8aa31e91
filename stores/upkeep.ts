import { type Stop, stopAll } from '../services/liveValue';
import { startAdhanOnTap } from './alerts/adhanStore';
import { startAlertUpkeep } from './alerts/alertUpkeep';
import { startCountdownSync } from './alerts/countdownSync';
import { startGuideSaving } from './guide/guideSaving';
import { startPlaceTracking } from './place/placeTracking';
import { startRecitationUpkeep } from './quran/recitationStore';
import type { StoreDeps } from './storeDeps';
import type { Stores } from './stores';
import { startTimesClock } from './times/timesStore';
import { startInterpreterUpkeep } from './translate/interpreterStore';

/** The work that goes on whichever screen is open. It starts once every store has loaded. */
export function startUpkeep(deps: StoreDeps & Stores): Stop {
  return stopAll([
    startTimesClock(deps),
    startPlaceTracking(deps),
    startAlertUpkeep(deps),
    startAdhanOnTap(deps),
    startCountdownSync(deps),
    startGuideSaving(deps),
    startRecitationUpkeep(deps),
    startInterpreterUpkeep(deps),
    deps.notes.startSaving(),
    deps.rates.startPrefetch(),
    deps.chat.abandon,
  ]);
}
