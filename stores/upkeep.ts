import { type Stop, stopAll } from '../services/liveValue';
import { startAdhanOnTap } from './adhanStore';
import { startAlertUpkeep } from './alertUpkeep';
import { startCountdownSync } from './countdownSync';
import { startGuideSaving } from './guideSaving';
import { startInterpreterUpkeep } from './interpreterStore';
import { startPlaceTracking } from './placeTracking';
import { startRecitationUpkeep } from './recitationStore';
import type { StoreDeps } from './storeDeps';
import type { Stores } from './stores';
import { startTimesClock } from './timesStore';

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
