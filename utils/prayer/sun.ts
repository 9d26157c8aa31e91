import { DAY_MS } from '../../constants/time';
import { toDegrees, toRadians, turnBetween } from '../geo/angles';
import type { Instant } from '../time/zone';
import type { PrayerSettings } from './settings';

const J2000 = Date.UTC(2000, 0, 1, 12);
const MINUTES_PER_DEGREE = 4;
const SHADOW_LENGTHS = { standard: 1, hanafi: 2 };

const sin = (degrees: number) => Math.sin(toRadians(degrees));
const cos = (degrees: number) => Math.cos(toRadians(degrees));

/** The US Naval Observatory's approximate solar coordinates. adhan does not export its own. */
export function sunAt(instant: Instant): { declination: number; minutesFast: number } {
  const days = (instant - J2000) / DAY_MS;
  const anomaly = 357.529 + 0.98560028 * days;
  const meanLongitude = 280.459 + 0.98564736 * days;
  const longitude = meanLongitude + 1.915 * sin(anomaly) + 0.02 * sin(2 * anomaly);
  const obliquity = 23.439 - 0.00000036 * days;
  const rightAscension = toDegrees(Math.atan2(cos(obliquity) * sin(longitude), cos(longitude)));
  return {
    declination: toDegrees(Math.asin(sin(obliquity) * sin(longitude))),
    minutesFast: MINUTES_PER_DEGREE * turnBetween(rightAscension, meanLongitude),
  };
}

/** Minutes after 00:00 UTC. The true sun is up to 17 minutes fast or slow. */
export function meanNoon(lon: number): number {
  return MINUTES_PER_DEGREE * (180 - lon);
}

/** From solar noon until the sun stands at the altitude. NaN on a day when it never does. */
export function minutesFromNoon(altitude: number, lat: number, declination: number): number {
  const cosine = (sin(altitude) - sin(lat) * sin(declination)) / (cos(lat) * cos(declination));
  return MINUTES_PER_DEGREE * toDegrees(Math.acos(cosine));
}

export function minutesFromNoonToAsr(
  school: PrayerSettings['asrSchool'],
  lat: number,
  declination: number,
): number {
  const noonShadow = Math.tan(toRadians(Math.abs(lat - declination)));
  const altitude = toDegrees(Math.atan(1 / (SHADOW_LENGTHS[school] + noonShadow)));
  return minutesFromNoon(altitude, lat, declination);
}
