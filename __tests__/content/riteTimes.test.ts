import { CalculationMethod, Coordinates, PrayerTimes } from 'adhan';
import { MINUTE_MS } from '../../constants/time';
import { SPOTS } from '../../dev/spots';
import { clockTimes, timetableAt } from '../support/clockTimes';

const { konya } = SPOTS;

describe.each(['2027-02-02', '2027-05-15', '2027-10-20'])(
  'the times that the guide names, on %s',
  (day) => {
    test('have İkindi at asr-ı evvel, though the guide is Hanafi', () => {
      const { asr } = clockTimes(konya, day);
      expect(asr).toBe(clockTimes(konya, day, { asrSchool: 'standard' }).asr);
      expect(asr).not.toBe(clockTimes(konya, day, { asrSchool: 'hanafi' }).asr);
    });

    test('have İmsak at dawn, not ten minutes before it', () => {
      const position = new Coordinates(konya.lat, konya.lon);
      const { fajr } = new PrayerTimes(
        position,
        new Date(`${day}T12:00`),
        CalculationMethod.Turkey(),
      );
      const gapMs = timetableAt(konya).timesOn(day).imsak - fajr.getTime();
      expect(Math.abs(gapMs)).toBeLessThanOrEqual(MINUTE_MS);
    });
  },
);
