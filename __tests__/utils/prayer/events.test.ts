import { PRAYERS } from '../../../constants/prayers';
import { MINUTE_MS } from '../../../constants/time';
import { SPOTS } from '../../../dev/spots';
import { toInstants } from '../../../utils/prayer/dayMinutes';
import { eventsFrom, prayerInterval } from '../../../utils/prayer/events';
import { namedZone } from '../../../utils/time/zone';
import { timetableAt } from '../../support/clockTimes';

const mecca = timetableAt(SPOTS.mecca);
const inMecca = (now) => prayerInterval(mecca, now, namedZone('Asia/Riyadh'));

test.each(['2027-02-02T23:00+03:00', '2027-02-03T00:30+03:00'])(
  'at %s the interval runs from the evening’s Isha to the morning’s İmsak',
  (now) => {
    expect(inMecca(Date.parse(now))).toEqual({
      previous: { prayer: 'isha', day: '2027-02-02', at: Date.parse('2027-02-02T19:41+03:00') },
      next: { prayer: 'imsak', day: '2027-02-03', at: Date.parse('2027-02-03T05:39+03:00') },
    });
  },
);

test('at 00:05, yesterday’s Isha at 00:12 is seven minutes away', () => {
  const minutes = { imsak: 150, sunrise: 250, dhuhr: 810, asr: 1100, maghrib: 1370, isha: 1452 };
  const lateIsha = { ...mecca, timesOn: (day) => toInstants(minutes, day) };
  const now = Date.parse('2027-06-22T00:05Z');

  expect(prayerInterval(lateIsha, now, namedZone('UTC')).next).toEqual({
    prayer: 'isha',
    day: '2027-06-21',
    at: now + 7 * MINUTE_MS,
  });
});

test('the next prayer moves on at the very instant of a time', () => {
  const { dhuhr } = mecca.timesOn('2027-02-02');
  expect([dhuhr - 1, dhuhr].map((now) => inMecca(now).next.prayer)).toEqual(['dhuhr', 'asr']);
});

test('events run on in order over the end of a year', () => {
  const events = eventsFrom(mecca, '2027-12-31', 2);
  expect(events.map((event) => event.prayer)).toEqual([...PRAYERS, ...PRAYERS]);
  expect(events.at(-1).day).toBe('2028-01-01');
});
