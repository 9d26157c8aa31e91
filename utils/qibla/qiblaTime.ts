import { KAABA } from '../../constants/holySites';
import { DAY_MS, MINUTE_MS } from '../../constants/time';
import { toDegrees, toRadians, turnBetween } from '../geo/angles';
import { type Coordinates, initialBearing } from '../geo/coordinates';
import { meanNoon, sunAt } from '../prayer/sun';
import { type CalendarDay, utcMidnight } from '../time/calendarDay';
import type { Instant } from '../time/zone';

const { acos, atan2, cos, hypot, sin, tan } = Math;

/** The hour angle at which the sun is up and has this azimuth, if it ever does. All in radians. */
function hourAngleAt(azimuth: number, lat: number, declination: number): number | undefined {
  // The sun is in the azimuth's vertical plane when a·cos(hour) + b·sin(hour) = c.
  const a = sin(lat) * sin(azimuth);
  const b = -cos(azimuth);
  const c = cos(lat) * tan(declination) * sin(azimuth);
  const spread = acos(c / hypot(a, b));

  return [atan2(b, a) - spread, atan2(b, a) + spread].find((hour) => {
    const up = sin(lat) * tan(declination) + cos(lat) * cos(hour);
    const north = cos(lat) * tan(declination) - sin(lat) * cos(hour);
    const ahead = north * cos(azimuth) - sin(hour) * sin(azimuth);
    return up > 0 && ahead > 0;
  });
}

/** "Kıble saati": the minute when the sun stands in the qibla's direction. Some days have none. */
export function qiblaTime(position: Coordinates, day: CalendarDay): Instant | null {
  const azimuth = toRadians(initialBearing(position, KAABA));
  const noon = utcMidnight(day) + meanNoon(position.lon) * MINUTE_MS;

  function withSunOf(instant: Instant): Instant | null {
    const { declination, minutesFast } = sunAt(instant);
    const hour = hourAngleAt(azimuth, toRadians(position.lat), toRadians(declination));
    if (hour === undefined) return null;
    return noon - minutesFast * MINUTE_MS + (turnBetween(0, toDegrees(hour)) / 360) * DAY_MS;
  }

  const exact = withSunOf(withSunOf(noon) ?? noon);
  return exact === null ? null : Math.round(exact / MINUTE_MS) * MINUTE_MS;
}
