import { KAABA } from '../../constants/holySites';
import { type Coordinates, distanceKm } from './coordinates';

/** Far enough to take in Mina, Müzdelife and Arafat. */
const AROUND_MECCA_KM = 30;

export function isNearMecca(position: Coordinates): boolean {
  return distanceKm(position, KAABA) <= AROUND_MECCA_KM;
}
