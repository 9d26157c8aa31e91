import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** What a build knows of a code: enough to recognise it offline, too little to recover it. */
export type KnownCode = { label: string; check: string };

/** 20 bits: one mistyped code in a million passes, and ten billion codes share each value. */
const CHECK_HEX_DIGITS = 5;

/** The form in which the server holds a code. */
export function codeHash(code: string): string {
  return bytesToHex(sha256(utf8ToBytes(code)));
}

export function checkValue(code: string): string {
  return codeHash(code).slice(0, CHECK_HEX_DIGITS);
}

export function recognise(code: string, known: readonly KnownCode[]): KnownCode | undefined {
  const value = checkValue(code);
  return known.find(({ check }) => check === value);
}
