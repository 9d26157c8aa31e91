import { z } from 'zod';

export const text = z
  .string('is missing, or is not text in quotes')
  .regex(/\S/, 'must not be empty');
export const id = z.string().regex(/^[a-z0-9-]+$/, 'may hold only a-z, 0-9 and -');
export const words = z.strictObject(
  { tr: text, en: text },
  'needs "tr" and "en", and nothing else',
);
