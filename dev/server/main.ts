import cors from 'cors';
import express from 'express';
import { pino } from 'pino';
import { createApi } from '../../api/createApi';
import { formatCode } from '../../utils/access/guestCode';
import { codeHash } from '../../utils/access/knownCodes';
import { sampleOperator } from '../standIns/operator';
import { TEST_CODE } from '../testCode';
import { standInProviders } from './providers';
import { recitationRouter } from './recitation';

const MS_PER_WORD = 40;

const api = createApi(standInProviders(MS_PER_WORD), {
  guestCodes: [{ hash: codeHash(TEST_CODE), validUntil: '2099-12-31' }],
  log: pino({ enabled: false }),
});

express()
  // Only the preview, being a web page, needs this. The real API has no web clients.
  .use(cors())
  .use('/recitation', recitationRouter())
  .use(api)
  .listen(Number(new URL(sampleOperator.apiUrl).port), process.env.HOST ?? 'localhost', (error) => {
    if (error) throw error;
    console.log(`The API with sample answers is at ${sampleOperator.apiUrl}`);
    console.log(`Test guest code: ${formatCode(TEST_CODE)}`);
  });
