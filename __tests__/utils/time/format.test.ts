import { formatCountdown, formatDay } from '../../../utils/time/format';

test.each([
  [5_047_000, '1:24:07'],
  [1, '0:00:01'],
  [-3000, '0:00:00'],
])('%i ms left is shown as %s', (ms, shown) => {
  expect(formatCountdown(ms)).toBe(shown);
});

test.each([
  ['tr', '10 Şubat Çarşamba'],
  ['en', 'Wednesday 10 February'],
])('a day in %s reads "%s"', (language, shown) => {
  expect(formatDay('2027-02-10', 'withWeekday', language)).toBe(shown);
});
