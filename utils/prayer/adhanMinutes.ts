import { type CalculationParameters, Coordinates as AdhanCoordinates, PrayerTimes } from 'adhan';
import { MINUTE_MS } from '../../constants/time';
import type { Coordinates } from '../geo/coordinates';
import { type CalendarDay, utcMidnight } from '../time/calendarDay';
import { DAY_MINUTES, type DayMinutes, byPrayer } from './dayMinutes';
import { meanNoon } from './sun';

export function adhanMinutes(
  parameters: CalculationParameters,
  { lat, lon }: Coordinates,
  day: CalendarDay,
): DayMinutes {
  // adhan reads the local year, month and day, and no clock change moves noon to another date.
  const [year = 0, month = 0, dayOfMonth = 0] = day.split('-').map(Number);
  const localNoon = new Date(year, month - 1, dayOfMonth, 12);
  const times = new PrayerTimes(new AdhanCoordinates(lat, lon), localNoon, parameters);
  const midnight = utcMidnight(day);
  const minutesOf = (time: Date) => (time.getTime() - midnight) / MINUTE_MS;

  // Beside the 180th meridian it can answer for the day before or after.
  const daysOut = Math.round((minutesOf(times.dhuhr) - meanNoon(lon)) / DAY_MINUTES);
  return byPrayer(
    (prayer) => minutesOf(times[prayer === 'imsak' ? 'fajr' : prayer]) - daysOut * DAY_MINUTES,
  );
}
