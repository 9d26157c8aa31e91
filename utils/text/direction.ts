const STARTS_IN_ARABIC_SCRIPT = /^[^A-Za-z\u00c0-\u024f]*[\u0621-\u064a\u0671-\u06d3]/;
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** A paragraph runs the way its first letter does. */
export function isRightToLeft(paragraph: string): boolean {
  return STARTS_IN_ARABIC_SCRIPT.test(paragraph);
}

/** A number that is copied from a chat or an Arabic page comes wrapped in these unseen marks. */
export function withoutDirectionMarks(text: string): string {
  return text.replace(DIRECTION_MARKS, '');
}
