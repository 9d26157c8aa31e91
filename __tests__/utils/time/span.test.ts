import { daysOfSpan, formatSpan, stepSpan } from '../../../utils/time/span';

test('February of a leap year has 29 days', () => {
  expect(daysOfSpan('month', '2028-02-10')).toHaveLength(29);
});

test('the month after 31 January is February', () => {
  expect(stepSpan('month', '2027-01-31', 1)).toBe('2027-02-01');
});

test('a week is named by its first and last day', () => {
  expect(formatSpan('week', '2027-02-25', 'tr')).toBe('25 Şubat – 3 Mart');
});
