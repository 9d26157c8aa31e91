import { codeHash } from '../utils/access/knownCodes';
import { type CalendarDay, dayAt } from '../utils/time/calendarDay';
import { type Instant, namedZone } from '../utils/time/zone';

export type GuestCode = { hash: string; validUntil: CalendarDay };

/** A code works until its last day has ended in Mecca. */
export function findValidCode(codes: GuestCode[], digits: string, now: Instant) {
  const hash = codeHash(digits);
  const today = dayAt(now, namedZone('Asia/Riyadh'));
  return codes.find((code) => code.hash === hash && today <= code.validUntil);
}
