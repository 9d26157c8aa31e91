/** What a riyal buys, in round numbers so that nobody takes them for today's. */
export const SAMPLE_RATES = {
  SAR: 1,
  TRY: 10,
  USD: 0.25,
  EUR: 0.2,
  GBP: 0.16,
  AED: 1,
  AZN: 0.5,
  CHF: 0.2,
  EGP: 12.5,
  IDR: 4000,
  JOD: 0.2,
  KWD: 0.08,
  MYR: 1.25,
  PKR: 80,
  QAR: 1,
};
