import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';
import type { Operator } from '../../services/operator';

const text = z
  .string({ error: ({ input }) => (input === undefined ? 'is missing' : 'must be text in quotes') })
  .trim()
  .min(1, { error: 'is empty', abort: true });

/** A number with no country code belongs to the first of these countries in which it is valid. */
function phoneNumber(...countries: CountryCode[]) {
  const international = (typed: string) =>
    countries
      .map((country) => parsePhoneNumberFromString(typed, country))
      .find((reading) => reading?.isValid())
      ?.formatInternational() ?? '';

  return text
    .refine((typed) => international(typed) !== '', {
      error: ({ input }) =>
        `"${String(input)}" is not a whole phone number, such as "0532 123 45 67"`,
    })
    .transform(international);
}

function isBlank(typed: unknown): boolean {
  return typed === null || (typeof typed === 'string' && typed.trim() === '');
}

const address = text
  .pipe(z.url({ protocol: /^https?$/, error: 'must be an address that starts with https://' }))
  .transform((url) => new URL(url).href.replace(/\/+$/, ''));

/** What both stores accept: Apple allows no underscore, and Google no dash. */
const APP_ID = /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i;

const knownCode = z.strictObject({
  label: text,
  check: text.regex(/^[\da-f]{5}$/, 'must stay as `npm run guest-code` wrote it'),
});

export const operatorSchema = z.strictObject({
  name: text,
  whatsapp: phoneNumber('TR'),
  phone: phoneNumber('TR'),
  email: text.pipe(z.email('is not an e-mail address')),
  dutyPhone: z.preprocess(
    (typed) => (isBlank(typed) ? undefined : typed),
    phoneNumber('SA', 'TR').optional(),
  ),
  apiUrl: address,
  recitationUrl: address,
  appId: text.regex(APP_ID, 'must be letters and digits between dots, such as "com.acente.refik"'),
  guestCodes: z.array(knownCode).default([]),
}) satisfies z.ZodType<Operator>;
