import { isCalendarDay } from '../../../utils/time/calendarDay';

test('a leap day is a day', () => {
  expect(isCalendarDay('2028-02-29')).toBe(true);
});

test.each(['2027-02-29', '2027-13-01', '2027-2-1', '01.02.2027', '2027', ''])(
  '"%s" is not a day',
  (text) => {
    expect(isCalendarDay(text)).toBe(false);
  },
);
