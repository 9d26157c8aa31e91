import { turnBetween } from '../geo/angles';
import { type Coordinates, distanceKm, type Fix } from '../geo/coordinates';

const ROUGH_FIX_M = 100;
/** Further than Arafat is from any hotel in Mecca, so it means another city. */
const FAR_KM = 50;
const ARRIVED_KM = 0.03;
/** Wide, because a phone sways in the hand of someone walking. */
const AHEAD_DEGREES = 25;
const BEHIND_DEGREES = 135;

const WINDS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

export function isRough(fix: Fix): boolean {
  return fix.accuracyM > ROUGH_FIX_M;
}

export function isFar(from: Coordinates, hotel: Coordinates): boolean {
  return distanceKm(from, hotel) > FAR_KM;
}

export function hasArrived(fix: Fix, hotel: Coordinates): boolean {
  return !isRough(fix) && distanceKm(fix, hotel) <= ARRIVED_KM;
}

export function sideOf(bearing: number, heading: number): 'ahead' | 'right' | 'left' | 'behind' {
  const turn = turnBetween(heading, bearing);
  if (Math.abs(turn) <= AHEAD_DEGREES) return 'ahead';
  if (Math.abs(turn) >= BEHIND_DEGREES) return 'behind';
  return turn > 0 ? 'right' : 'left';
}

export function windOf(bearing: number): (typeof WINDS)[number] {
  return WINDS[Math.round(bearing / 45)] ?? 'north';
}
