import type { Fix } from '../geo/coordinates';
import type { Place } from './place';

/** A move of less than this does not renew the saved place, so any old fix may be this far out. */
const UNNOTICED_MOVE_M = 10_000;

/** Where the pilgrim is taken to be while no fix is coming in, and how far out that may be. */
export function lastKnownPosition(place: Place, earlierFix: Fix | null): Fix {
  const saved = { ...place.position, accuracyM: place.accuracyM };
  if (!earlierFix && place.source === 'manual') return saved;
  const measured = earlierFix ?? saved;
  return { ...measured, accuracyM: measured.accuracyM + UNNOTICED_MOVE_M };
}
