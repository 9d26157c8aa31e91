import { CalculationMethod, HighLatitudeRule, Madhab } from 'adhan';
import type { Coordinates } from '../geo/coordinates';
import { adhanMinutes } from './adhanMinutes';
import { byPrayer, type Calendar } from './dayMinutes';
import type { PrayerSettings } from './settings';

const PRESETS = {
  muslimWorldLeague: 'MuslimWorldLeague',
  egyptian: 'Egyptian',
  karachi: 'Karachi',
  northAmerica: 'NorthAmerica',
  dubai: 'Dubai',
  kuwait: 'Kuwait',
  qatar: 'Qatar',
  singapore: 'Singapore',
} as const;

export function presetCalendar(
  preset: keyof typeof PRESETS,
  point: Coordinates,
  settings: PrayerSettings,
): Calendar {
  const parameters = CalculationMethod[PRESETS[preset]]();
  parameters.madhab = settings.asrSchool === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
  // adhan's default puts Isha and İmsak in the same minute on a northern summer night.
  parameters.highLatitudeRule = HighLatitudeRule.TwilightAngle;

  return (day) => {
    const times = adhanMinutes(parameters, point, day);
    // adhan's own rounding leaves milliseconds on a time that it took from a share of the night.
    return byPrayer((prayer) => Math.round(times[prayer]));
  };
}
