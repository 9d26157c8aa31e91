import { byPrayer } from '../../utils/prayer/dayMinutes';
import { DEFAULT_PRAYER_SETTINGS } from '../../utils/prayer/settings';
import { timetableFor } from '../../utils/prayer/timetable';
import { formatClock } from '../../utils/time/format';
import { namedZone } from '../../utils/time/zone';

export function timetableAt(spot, settings = {}) {
  return timetableFor(spot, { ...DEFAULT_PRAYER_SETTINGS, ...settings }, namedZone(spot.zone));
}

/** The six times as the spot's own clocks show them. */
export function clockTimes(spot, day, settings = {}) {
  const times = timetableAt(spot, settings).timesOn(day);
  return byPrayer((prayer) => formatClock(times[prayer], namedZone(spot.zone)));
}
