import type { currency as turkish } from '../tr/currency';

export const currency: typeof turkish = {
  amount: 'Amount ({{code}})',
  enterAmount: 'Type an amount',
  faults: {
    unreadable: 'The amount is not clear. Use digits only, as in 1250.50.',
    notPositive: 'The amount must be more than zero.',
    tooPrecise: 'Use two decimal places at most.',
    tooLarge: 'The amount can be 1,000,000 at most.',
  },
  from: 'Convert from',
  to: 'Convert to',
  swap: 'Swap the currencies',
  search: 'Find a currency',
  ratesFrom: 'Rates from {{day}} {{time}}',
  published: 'The reference rate of {{day}}. Exchange offices may differ.',
  offline: 'No connection. The last saved rates are used.',
  loading: 'Getting the rates',
  unavailable: 'Rates unavailable',
  needsOneConnection: 'Once the rates have been fetched, the converter also works offline.',
};
