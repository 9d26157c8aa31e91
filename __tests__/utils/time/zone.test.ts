import { dayAt, startOfDay } from '../../../utils/time/calendarDay';
import { formatClock } from '../../../utils/time/format';
import { namedZone } from '../../../utils/time/zone';

test.each([
  ['Europe/Berlin', '2027-03-28T00:59Z', '01:59'],
  ['Europe/Berlin', '2027-03-28T01:00Z', '03:00'],
  ['Asia/Riyadh', '2027-02-01T21:05Z', '00:05'],
  ['Asia/Kathmandu', '2027-02-02T00:00Z', '05:45'],
  ['America/New_York', '2027-02-02T00:00Z', '19:00'],
])('the clock in %s at %s shows %s', (name, instant, clock) => {
  expect(formatClock(Date.parse(instant), namedZone(name))).toBe(clock);
});

test("the day is the zone's, not Greenwich's", () => {
  expect(dayAt(Date.parse('2027-02-01T21:05Z'), namedZone('Asia/Riyadh'))).toBe('2027-02-02');
});

test('the day on which summer time begins starts in winter time', () => {
  expect(startOfDay('2027-03-28', namedZone('Europe/Berlin'))).toBe(
    Date.parse('2027-03-27T23:00Z'),
  );
});

test('a midnight that the engine writes as hour 24 stays on its own day', () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValueOnce({ format: () => '2/2/2027, 24:00' });
  expect(dayAt(Date.parse('2027-02-02T00:00Z'), namedZone('Europe/London'))).toBe('2027-02-02');
});
