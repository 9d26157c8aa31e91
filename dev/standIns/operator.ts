import type { Operator } from '../../services/operator';
import sample from '../operator.json';

const DEV_SERVER_URL = `http://localhost:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? 8787}`;

export const sampleOperator: Operator = {
  ...sample,
  apiUrl: DEV_SERVER_URL,
  recitationUrl: `${DEV_SERVER_URL}/recitation`,
};
