import { PRAYERS } from '../../constants/prayers';
import { DEFAULT_PRAYER_SETTINGS } from '../../utils/prayer/settings';
import { timetableFor } from '../../utils/prayer/timetable';
import { daysFrom } from '../../utils/time/calendarDay';
import { formatClock } from '../../utils/time/format';
import type { TimetableOptions } from './options';

export function timetableCsv({ at, zone, from, days, method, asr }: TimetableOptions): string {
  const timetable = timetableFor(at, { ...DEFAULT_PRAYER_SETTINGS, method, asrSchool: asr }, zone);
  const rows = daysFrom(from, days).map((day) => {
    const times = timetable.timesOn(day);
    return [day, ...PRAYERS.map((prayer) => formatClock(times[prayer], zone))];
  });
  return [['date', ...PRAYERS], ...rows].map((cells) => cells.join(',')).join('\n');
}
