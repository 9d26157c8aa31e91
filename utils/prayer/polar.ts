import { type CalendarDay, utcMidnight } from '../time/calendarDay';
import { type Calendar, isInOrder } from './dayMinutes';
import { sunAt } from './sun';

const STEP_DEGREES = 0.5;
/** The sun has set once its centre is this far under the horizon. */
const SUNSET_DEPTH = 0.83;

/** Skips the latitudes where the sun stays up or down all day, which need not be tried. */
function firstLatitudeToTry(lat: number, day: CalendarDay): number {
  const towardsPole = Math.sign(lat) * sunAt(utcMidnight(day)).declination;
  const limit = Math.min(90 - SUNSET_DEPTH - towardsPole, 90 + towardsPole);
  if (Math.abs(lat) <= limit) return lat;
  return Math.sign(lat) * Math.floor(limit / STEP_DEGREES) * STEP_DEGREES;
}

/** A polar day or night has no six times, so it borrows those of the nearest latitude that has. */
export function atNearestOrderlyLatitude(
  calendarAt: (lat: number) => Calendar,
  ownLat: number,
): Calendar {
  return (day) => {
    let lat = firstLatitudeToTry(ownLat, day);
    let times = calendarAt(lat)(day);
    while (!isInOrder(times) && Math.abs(lat) > STEP_DEGREES) {
      lat -= Math.sign(lat) * STEP_DEGREES;
      times = calendarAt(lat)(day);
    }
    return times;
  };
}
