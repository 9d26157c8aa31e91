import { fold } from '../text/fold';

/** Letters that have no accent to take off, as a Turkish or English keyboard types them. */
const PLAIN_LETTERS: Partial<Record<string, string>> = {
  ß: 'ss',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  æ: 'ae',
  ə: 'e',
};

/** A name or a query as search compares it: folded words, with single spaces and no punctuation. */
export function searchKey(text: string): string {
  return fold(text)
    .replace(/['`‘’ʻʼʾʿ]/g, '')
    .replace(/[^a-z0-9]/g, (character) => PLAIN_LETTERS[character] ?? ' ')
    .replace(/ +/g, ' ')
    .trim();
}
