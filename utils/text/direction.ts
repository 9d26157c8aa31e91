const STARTS_IN_ARABIC_SCRIPT = /^[^A-Za-z\u00c0-\u024f]*[\u0621-\u064a\u0671-\u06d3]/;

/** A paragraph runs the way its first letter does. */
export function isRightToLeft(paragraph: string): boolean {
  return STARTS_IN_ARABIC_SCRIPT.test(paragraph);
}
