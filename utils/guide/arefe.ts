import type { Prayer } from '../../constants/prayers';
import type { Coordinates } from '../geo/coordinates';
import { isNearMecca } from '../geo/nearMecca';
import type { PrayerEvent } from '../prayer/events';
import { hijriDate } from '../prayer/hijri';
import type { CalendarDay } from '../time/calendarDay';

const AREFE = { month: 12, day: 9 };

/** Where Hajj pilgrims pray two prayers together. Its words are under `guide.arefe`. */
type Joining = 'arafat' | 'muzdalifah';

const JOININGS: Partial<Record<Prayer, Joining>> = {
  dhuhr: 'arafat',
  asr: 'arafat',
  maghrib: 'muzdalifah',
  isha: 'muzdalifah',
};

export function isArefeNearMecca(
  day: CalendarDay,
  position: Coordinates,
  hijriCorrection: number,
): boolean {
  if (!isNearMecca(position)) return false;
  const hijri = hijriDate(day, hijriCorrection);
  return hijri.month === AREFE.month && hijri.day === AREFE.day;
}

export function arefeJoining(
  { prayer, day }: Pick<PrayerEvent, 'prayer' | 'day'>,
  position: Coordinates,
  hijriCorrection: number,
): Joining | null {
  const joining = JOININGS[prayer];
  return joining && isArefeNearMecca(day, position, hijriCorrection) ? joining : null;
}
