import { convert, formatRate, quoteFor, withCurrency } from '../../../utils/currency/convert';

const RATES = { EUR: 0.2, GBP: 0.16, SAR: 1, THB: 9, TRY: 10 };

test('a pair with no riyal in it goes through the riyal', () => {
  expect(quoteFor({ from: 'EUR', to: 'TRY' }, RATES).rate).toBe(50);
});

test('a currency that has lost its rate gives way to riyals and lira', () => {
  expect(quoteFor({ from: 'BGN', to: 'EUR' }, RATES)).toEqual({ from: 'SAR', to: 'TRY', rate: 10 });
});

test("choosing the other side's currency swaps the two", () => {
  expect(withCurrency({ from: 'SAR', to: 'TRY' }, 'to', 'SAR')).toEqual({ from: 'TRY', to: 'SAR' });
});

test('half a kuruş rounds up', () => {
  expect(convert(1, 1.005)).toBe(1.01);
});

test.each([
  [11.4567, '11,46'],
  [0.08728, '0,08728'],
  [4000, '4.000,00'],
])('a rate of %d is shown as %s', (rate, shown) => {
  expect(formatRate(rate, 'tr')).toBe(shown);
});
