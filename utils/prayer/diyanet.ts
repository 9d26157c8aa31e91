import { CalculationMethod, HighLatitudeRule, Rounding } from 'adhan';
import { remember } from '../cache/remember';
import { addDays, type CalendarDay, utcMidnight } from '../time/calendarDay';
import { adhanMinutes } from './adhanMinutes';
import { type Calendar, DAY_MINUTES, type DayMinutes, byPrayer } from './dayMinutes';
import { NORTHERN_ISHA_ANGLE, withNorthernSummer } from './northernSummer';
import type { ReferencePoint } from './referencePoint';
import type { PrayerSettings } from './settings';
import { minutesFromNoonToAsr, sunAt } from './sun';

const NORTH_FROM_LAT = 44.5;
const COUNTRIES_WITH_NORTHERN_ISHA =
  'AT BA BE BY CA CH CN CZ DE DK EE FI FR GB HR HU IE IM IS IT KZ LI LT LV MD NL NO PL RO RS RU SE SI SK UA US'.split(
    ' ',
  );

function unroundedPreset({ lat, country }: ReferencePoint) {
  const parameters = CalculationMethod.Turkey();
  parameters.rounding = Rounding.None;
  if (lat >= NORTH_FROM_LAT || COUNTRIES_WITH_NORTHERN_ISHA.includes(country)) {
    parameters.ishaAngle = NORTHERN_ISHA_ANGLE;
  }
  // Diyanet's rule for short nights is known only for the north.
  if (lat < 0) parameters.highLatitudeRule = HighLatitudeRule.TwilightAngle;
  return parameters;
}

/** Diyanet takes the sun's position once a day, at 00:00 UTC. adhan takes it at each event. */
function withSunAtMidnight(today: DayMinutes, yesterday: DayMinutes): DayMinutes {
  return byPrayer((prayer) => {
    const dailyDrift = today[prayer] - yesterday[prayer];
    return today[prayer] - (today[prayer] / DAY_MINUTES) * dailyDrift;
  });
}

export function diyanetCalendar(point: ReferencePoint, settings: PrayerSettings): Calendar {
  const parameters = unroundedPreset(point);
  const margins = parameters.methodAdjustments;
  const presetOn = remember((day: CalendarDay) => adhanMinutes(parameters, point, day));

  const bySun: Calendar = (day) => {
    const times = withSunAtMidnight(presetOn(day), presetOn(addDays(day, -1)));
    const solarNoon = times.dhuhr - margins.dhuhr;
    const { declination } = sunAt(utcMidnight(day));
    const untilAsr = minutesFromNoonToAsr(settings.asrSchool, point.lat, declination);
    return { ...times, asr: solarNoon + untilAsr + margins.asr };
  };
  const unrounded = point.lat >= NORTH_FROM_LAT ? withNorthernSummer(bySun, point) : bySun;

  return (day) => {
    const times = unrounded(day);
    return byPrayer((prayer) => Math.round(times[prayer]));
  };
}
