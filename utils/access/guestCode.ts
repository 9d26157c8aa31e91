import { toWesternDigits } from '../text/digits';

export const CODE_LENGTH = 16;

/** Digits with only spaces, dashes or invisible direction marks between them, on one line. */
const NUMBERS = /\d(?:[ \t\u00a0\u200e-\u2015-]*\d)*/g;

function onlyDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** The digits that were typed. From a pasted invitation, which has other numbers too, the code's. */
export function codeDigits(typed: string): string {
  const numbers = (toWesternDigits(typed).match(NUMBERS) ?? []).map(onlyDigits);
  return numbers.find((digits) => digits.length === CODE_LENGTH) ?? numbers.join('');
}

/** `1234 5678 9012 3456`. */
export function formatCode(digits: string): string {
  return digits.replace(/\d{4}(?=\d)/g, '$& ');
}

export function invitationPath(code: string): string {
  return `guest/${code}`;
}
