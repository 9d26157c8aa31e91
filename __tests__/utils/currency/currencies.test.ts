import { searchCurrencies } from '../../../utils/currency/currencies';

const CODES = ['EUR', 'GBP', 'SAR', 'THB', 'TRY'];

test.each([
  ['', ['SAR', 'TRY', 'EUR', 'GBP']],
  ['INGILIZ', ['GBP']],
  [' turk  lirasi ', ['TRY']],
  ['tl', ['TRY']],
  ['avro', ['EUR']],
  ['thb', ['THB']],
  ['dolar', []],
])('searching the currencies for "%s" finds %j', (query, codes) => {
  expect(searchCurrencies(query, CODES)).toEqual(codes);
});
