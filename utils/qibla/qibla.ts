import { KAABA } from '../../constants/holySites';
import { toRadians } from '../geo/angles';
import { distanceKm, type Fix, initialBearing } from '../geo/coordinates';

const MOST_DOUBT_DEGREES = 10;
/** A fix's accuracy swings inside the mosque. The needle must not come and go with it. */
const MOST_DOUBT_AFTER_BESIDE_DEGREES = 6;
/** The mosque and its courtyards, where the Kaaba or the rows can be seen. */
const BESIDE_KAABA_KM = 0.6;
const ANTIPODE = { lat: -KAABA.lat, lon: KAABA.lon - 180 };

export type Qibla =
  | { kind: 'known'; bearing: number; km: number }
  | { kind: 'beside'; km: number }
  | { kind: 'vague' };

/** There is a bearing only if the position's error could not turn it by more than 10°. */
export function qiblaFrom(position: Fix, wasBeside = false): Qibla {
  const km = distanceKm(position, KAABA);
  const errorKm = position.accuracyM / 1000;
  // The bearing is as unsteady near the point opposite the Kaaba on the globe as near the Kaaba.
  const leverKm = Math.min(km, distanceKm(position, ANTIPODE));
  const mostDoubt = wasBeside ? MOST_DOUBT_AFTER_BESIDE_DEGREES : MOST_DOUBT_DEGREES;

  if (errorKm < leverKm * Math.sin(toRadians(mostDoubt))) {
    return { kind: 'known', bearing: initialBearing(position, KAABA), km };
  }
  return km + errorKm <= BESIDE_KAABA_KM ? { kind: 'beside', km } : { kind: 'vague' };
}
