import fc from 'fast-check';
import { LANGUAGES } from '../../../constants/languages';
import { readAmount } from '../../../utils/currency/readAmount';
import { formatNumber } from '../../../utils/text/formatNumber';

describe.each(LANGUAGES)('in %s', (language) => {
  test.each([
    '1.250,50',
    '1250,5',
    '1 250,50',
    '1250.50',
    '1,250.50',
    ' 1250, 50 ',
    '1\u202f250,50',
    '١٢٥٠٫٥',
    '\u200f١٬٢٥٠٫٥٠',
    '۱۲۵۰.۵',
  ])('"%s" is 1250.5', (typed) => {
    expect(readAmount(typed, language)).toEqual({ amount: 1250.5 });
  });

  test.each([
    ['12,', 12],
    [',5', 0.5],
    ['0.01', 0.01],
    ['1.000.000', 1_000_000],
    ['1,000,000', 1_000_000],
  ])('"%s" is %d', (typed, amount) => {
    expect(readAmount(typed, language)).toEqual({ amount });
  });

  test.each([
    ['', 'empty'],
    [',', 'empty'],
    ['0', 'notPositive'],
    ['0,00', 'notPositive'],
    ['-5', 'notPositive'],
    ['1e3', 'unreadable'],
    ['1.2.3', 'unreadable'],
    ['12 5', 'unreadable'],
    ['1250,505', 'tooPrecise'],
    ['0.125', 'tooPrecise'],
    ['1000000,01', 'tooLarge'],
  ])('"%s" is refused as %s', (typed, fault) => {
    expect(readAmount(typed, language)).toEqual({ fault });
  });

  test('any amount that the app prints, in either language, reads back the same', () => {
    const hundredths = fc.integer({ min: 1, max: 100_000_000 });
    fc.assert(
      fc.property(hundredths, fc.constantFrom(...LANGUAGES), (count, printedIn) => {
        const amount = count / 100;
        expect(readAmount(formatNumber(amount, printedIn, 2), language)).toEqual({ amount });
      }),
      { seed: 7 },
    );
  });
});

test.each([
  ['1.250', 'tr', { amount: 1250 }],
  ['1,250', 'en', { amount: 1250 }],
  ['1,250', 'tr', { fault: 'tooPrecise' }],
  ['1.250', 'en', { fault: 'tooPrecise' }],
])('"%s" in %s is %j', (typed, language, reading) => {
  expect(readAmount(typed, language)).toEqual(reading);
});
