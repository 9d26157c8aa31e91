import { hijriDate } from '../../../utils/prayer/hijri';

test('Ramadan 1448 begins on 8 February 2027', () => {
  expect(hijriDate('2027-02-08', 0)).toEqual({ year: 1448, month: 9, day: 1 });
});

test('Arefe 1448 is 15 May 2027', () => {
  expect(hijriDate('2027-05-15', 0)).toEqual({ year: 1448, month: 12, day: 9 });
});

test('a correction moves the date by a day, over the end of a month too', () => {
  expect(hijriDate('2027-02-08', -1)).toMatchObject({ month: 8, day: 30 });
  expect(hijriDate('2027-03-08', 1)).toMatchObject({ month: 10, day: 1 });
});
