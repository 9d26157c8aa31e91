import { turnBetween } from '../geo/angles';

/** Alignment is won within the first figure and kept up to the second, so it does not flicker. */
const ALIGNED_DEGREES = { won: 3, kept: 5 };
const WORTH_SAYING_DEGREES = 15;

/** What to tell someone who wants to face a bearing. */
export type Turn = { way: 'left' | 'right' | 'aligned'; degrees: number };

const ALIGNED: Turn = { way: 'aligned', degrees: 0 };

/** The same object as before until the words would change by a whole degree. */
export function turnToward(bearing: number, heading: number, before: Turn | null): Turn {
  const angle = turnBetween(heading, bearing);
  const degrees = Math.abs(angle);
  if (degrees <= ALIGNED_DEGREES[before?.way === 'aligned' ? 'kept' : 'won']) return ALIGNED;

  const way = angle > 0 ? 'right' : 'left';
  if (before?.way === way && Math.abs(before.degrees - degrees) < 1) return before;
  return { way, degrees: Math.round(degrees) };
}

export function isWorthSaying(turn: Turn, lastSaid: Turn | null): boolean {
  if (turn.way !== lastSaid?.way) return true;
  return Math.abs(turn.degrees - lastSaid.degrees) >= WORTH_SAYING_DEGREES;
}
