import type { RequestHandler } from 'express';
import type { Instant } from '../../utils/time/zone';
import { findValidCode, type GuestCode } from '../guestCodes';
import { Refusal } from '../refusal';

const BEARER = /^Bearer (\d{16})$/i;

export function requireGuestCode(codes: GuestCode[], now: () => Instant): RequestHandler {
  return (request, response, next) => {
    const digits = BEARER.exec(request.get('Authorization') ?? '')?.[1];
    const code = digits && findValidCode(codes, digits, now());
    if (!code) {
      response.set('WWW-Authenticate', 'Bearer');
      throw new Refusal('codeRefused', 'The guest code is missing, unknown or out of date.');
    }
    response.locals.validUntil = code.validUntil;
    next();
  };
}
