import { KAABA, PROPHETS_MOSQUE } from '../../constants/holySites';
import type { Prayer } from '../../constants/prayers';
import { MINUTE_MS } from '../../constants/time';
import { remember } from '../cache/remember';
import { type Coordinates, distanceKm } from '../geo/coordinates';
import { addDays, type CalendarDay, utcMidnight } from '../time/calendarDay';
import type { Instant, Zone } from '../time/zone';
import { DAY_MINUTES, toInstants } from './dayMinutes';
import { diyanetCalendar } from './diyanet';
import { atNearestOrderlyLatitude } from './polar';
import { presetCalendar } from './presets';
import { type ReferencePoint, referencePoint } from './referencePoint';
import type { Method, PrayerSettings } from './settings';
import { meanNoon } from './sun';
import { ummAlQuraCalendar } from './ummAlQura';

export type DayTimes = Record<Prayer, Instant>;

export type Timetable = {
  method: Exclude<Method, 'automatic'>;
  approximate: boolean;
  timesOn: (day: CalendarDay) => DayTimes;
};

const HEJAZ_KM = 250;
const APPROXIMATE_BEYOND_LAT = 60;

function localMethod(position: Coordinates): Timetable['method'] {
  const inHejaz = [KAABA, PROPHETS_MOSQUE].some((site) => distanceKm(position, site) <= HEJAZ_KM);
  return inHejaz ? 'ummAlQura' : 'diyanet';
}

function calendarOf(method: Timetable['method'], point: ReferencePoint, settings: PrayerSettings) {
  if (method === 'diyanet') return diyanetCalendar(point, settings);
  if (method === 'ummAlQura') return ummAlQuraCalendar(point, settings);
  return presetCalendar(method, point, settings);
}

/**
 * 1 in Samoa and Tonga, whose date runs a day ahead of their longitude's. One offset serves the
 * whole year, so that a clock change cannot skip or repeat a day.
 */
function daysAheadOfSun(zone: Zone, lon: number, day: CalendarDay): number {
  const offset = zone.offsetAt(utcMidnight(`${day.slice(0, 4)}-01-01`)) / MINUTE_MS;
  return Math.floor((meanNoon(lon) + offset) / DAY_MINUTES);
}

/** A day's times are those whose noon falls on that date in `zone`, the zone they are shown in. */
export function timetableFor(
  position: Coordinates,
  settings: PrayerSettings,
  zone: Zone,
): Timetable {
  const method = settings.method === 'automatic' ? localMethod(position) : settings.method;
  const point = referencePoint(position, method);
  const calendarAt = remember((lat: number) => calendarOf(method, { ...point, lat }, settings));
  const minutesOn = atNearestOrderlyLatitude(calendarAt, point.lat);

  return {
    method,
    approximate: Math.abs(point.lat) > APPROXIMATE_BEYOND_LAT,
    timesOn: remember((day: CalendarDay) => {
      const solarDay = addDays(day, -daysAheadOfSun(zone, point.lon, day));
      return toInstants(minutesOn(solarDay), solarDay);
    }),
  };
}
