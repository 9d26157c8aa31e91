const FLAG = '[\\u{1f1e6}-\\u{1f1ff}]{2}';
const ACCENT_OR_VOWEL_MARK = '[\\u0300-\\u036f\\u064b-\\u065f\\u0670\\u06d6-\\u06ed]';
/** The emoji style, a keycap, a skin tone or a regional flag's tag. */
const EMOJI_MODIFIER = '[\\ufe0f\\u20e3\\u{1f3fb}-\\u{1f3ff}\\u{e0020}-\\u{e007f}]';
const JOINED = '\\u200d[^]?';

const CHARACTER = new RegExp(
  `(?:${FLAG}|[^])(?:${ACCENT_OR_VOWEL_MARK}|${EMOJI_MODIFIER}|${JOINED})*`,
  'gu',
);

/** Characters as a reader sees them. Hermes has no Intl.Segmenter. */
export function characters(text: string): string[] {
  return text.match(CHARACTER) ?? [];
}

/** The longest start of the text, up to this length, that splits no character. */
export function startWithin(text: string, length: number): string {
  let end = 0;
  for (const [character] of text.matchAll(CHARACTER)) {
    if (end + character.length > length) break;
    end += character.length;
  }
  return text.slice(0, end);
}
