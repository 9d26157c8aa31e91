import { DAY_MS } from '../../constants/time';
import { remember } from '../cache/remember';
import type { Coordinates } from '../geo/coordinates';
import { addDays, type CalendarDay, utcMidnight } from '../time/calendarDay';
import { type Calendar, DAY_MINUTES, type DayMinutes } from './dayMinutes';
import { meanNoon, minutesFromNoon, sunAt } from './sun';

export const NORTHERN_ISHA_ANGLE = 16;
const IMSAK_ANGLE = 18;
const HALF_DAY_MINUTES = { least: 150, most: 570 };
const RAMP_MINUTES = 20;
const HALF_YEAR_DAYS = 182;
/** On the clock, the night lies before İmsak and after Isha. */
const TOWARDS_NIGHT = { imsak: -1, isha: 1 };

type Twilight = keyof typeof TOWARDS_NIGHT;
/** Days are counted from 21 June, so spring is the negative side. */
type Side = -1 | 1;

function holdDayLength(times: DayMinutes): DayMinutes {
  const hold = (minutes: number) =>
    Math.min(Math.max(minutes, HALF_DAY_MINUTES.least), HALF_DAY_MINUTES.most);
  return {
    ...times,
    sunrise: times.dhuhr - hold(times.dhuhr - times.sunrise),
    maghrib: times.dhuhr + hold(times.maghrib - times.dhuhr),
  };
}

function nightLength(times: DayMinutes): number {
  return times.sunrise + DAY_MINUTES - times.maghrib;
}

/** NaN where the sun does not sink that far. */
function trueTwilight(point: Coordinates, midnight: number): Record<Twilight, number> {
  const { declination, minutesFast } = sunAt(midnight);
  const solarNoon = meanNoon(point.lon) - minutesFast;
  return {
    imsak: solarNoon - minutesFromNoon(-IMSAK_ANGLE, point.lat, declination),
    isha: solarNoon + minutesFromNoon(-NORTHERN_ISHA_ANGLE, point.lat, declination),
  };
}

/** A third of the time from Maghrib to dawn, as a share of the whole night. */
function nightShare(times: DayMinutes, dawn: number): number {
  return (dawn + DAY_MINUTES - times.maghrib) / (3 * nightLength(times));
}

function estimatedTwilight(times: DayMinutes, share: number): Record<Twilight, number> {
  const dusk = share * nightLength(times);
  return {
    imsak: times.sunrise - (IMSAK_ANGLE / NORTHERN_ISHA_ANGLE) * dusk,
    isha: times.maghrib + dusk,
  };
}

/** The first day towards midwinter from which a condition holds, found by halving. */
function firstDayWhere(holds: (day: number) => boolean, from: number, side: Side): number {
  let near = Math.abs(from);
  let far = HALF_YEAR_DAYS;
  while (near < far) {
    const middle = Math.floor((near + far) / 2);
    if (holds(side * middle)) far = middle;
    else near = middle + 1;
  }
  return side * near;
}

/** One year's estimates and ramps. It answers null on the days when the sun's own times stand. */
function planSummer(timesOn: Calendar, point: Coordinates, midsummer: CalendarDay) {
  const origin = utcMidnight(midsummer);
  const trueOn = remember((day: number) => trueTwilight(point, origin + day * DAY_MS));
  const edgeOn = remember((side: Side) =>
    firstDayWhere((day) => !Number.isNaN(trueOn(day).imsak), 0, side),
  );
  const share = nightShare(timesOn(addDays(midsummer, edgeOn(-1))), trueOn(edgeOn(-1)).imsak);
  const estimateOn = remember((day: number) =>
    estimatedTwilight(timesOn(addDays(midsummer, day)), share),
  );

  function rampOf(twilight: Twilight, side: Side): (day: number) => number | null {
    const edge = edgeOn(side);
    const top = estimateOn(edge)[twilight];
    const isClear = (day: number) =>
      TOWARDS_NIGHT[twilight] * (top - trueOn(day)[twilight]) >= RAMP_MINUTES;
    const foot = firstDayWhere(isClear, edge, side);
    return (day) => {
      const descent = Math.abs((day - edge) / (foot - edge));
      return descent > 1 ? null : top - TOWARDS_NIGHT[twilight] * RAMP_MINUTES * descent;
    };
  }
  const rampsOn = remember((side: Side) => ({
    imsak: rampOf('imsak', side),
    isha: rampOf('isha', side),
  }));

  return (twilight: Twilight, date: CalendarDay): number | null => {
    const day = (utcMidnight(date) - origin) / DAY_MS;
    if (day >= edgeOn(-1) && day <= edgeOn(1)) return estimateOn(day)[twilight];
    return rampsOn(day < 0 ? -1 : 1)[twilight](day);
  };
}

/** Diyanet's rule for short summer nights. docs/prayer-times.md lists its steps. */
export function withNorthernSummer(bySun: Calendar, point: Coordinates): Calendar {
  const timesOn = remember((day: CalendarDay) => holdDayLength(bySun(day)));
  const summerOf = remember((year: string) => planSummer(timesOn, point, `${year}-06-21`));

  return (day) => {
    const times = timesOn(day);
    const summer = summerOf(day.slice(0, 4));
    return {
      ...times,
      imsak: summer('imsak', day) ?? times.imsak,
      isha: summer('isha', day) ?? times.isha,
    };
  };
}
