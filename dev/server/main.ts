import cors from 'cors';
import express from 'express';
import { formatCode } from '../../utils/access/guestCode';
import { sampleOperator } from '../standIns/operator';
import { TEST_CODE } from '../testCode';
import { recitationRouter } from './recitation';
import { sampleApi } from './sampleApi';

express()
  // Only the preview, being a web page, needs this. The real API has no web clients.
  .use(cors())
  .use('/recitation', recitationRouter())
  .use(sampleApi())
  .listen(Number(new URL(sampleOperator.apiUrl).port), process.env.HOST ?? 'localhost', (error) => {
    if (error) throw error;
    console.log(`The API with sample answers is at ${sampleOperator.apiUrl}`);
    console.log(`Test guest code: ${formatCode(TEST_CODE)}`);
  });
