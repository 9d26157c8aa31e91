import type { Express } from 'express';
import { pino } from 'pino';
import { createApi } from '../../api/createApi';
import { codeHash } from '../../utils/access/knownCodes';
import { TEST_CODE } from '../testCode';
import { standInProviders } from './providers';

const MS_PER_WORD = 40;

/** The real API, with sample answers and the test code. */
export function sampleApi(): Express {
  return createApi(standInProviders(MS_PER_WORD), {
    guestCodes: [{ hash: codeHash(TEST_CODE), validUntil: '2099-12-31' }],
    log: pino({ enabled: false }),
  });
}
