import { z } from 'zod';
import type { SupplicationEntry } from '../../utils/guide/content';

export const hadithsSchema = z.array(
  z.object({ collection: z.string(), chapter: z.int(), entry: z.int(), arabic: z.string() }),
);

/** Editions differ in vowel marks, punctuation and the dots under a yâ, so those are left out. */
function letters(arabic: string): string {
  const words = arabic
    .normalize('NFC')
    .replace(/[\p{M}\u0640]/gu, '')
    .replaceAll('ى', 'ي')
    .match(/\p{L}+/gu);
  return ` ${(words ?? []).join(' ')} `;
}

/** A supplication that cites a hadith must stand in it letter for letter, in whole words. */
export function wordingMistakes(
  supplications: SupplicationEntry[],
  hadiths: z.output<typeof hadithsSchema>,
): string[] {
  const name = (hadith: NonNullable<SupplicationEntry['hadith']>) =>
    `${hadith.collection} ${hadith.chapter}/${hadith.entry}`;

  return supplications.flatMap(({ id, arabic, hadith }) => {
    if (!hadith) return [];
    const cited = hadiths.find((other) => name(other) === name(hadith));
    if (!cited) return [`"${id}" > hadith: the wording file has no ${name(hadith)}`];
    const matches = letters(cited.arabic).includes(letters(arabic));
    return matches ? [] : [`"${id}" > arabic: differs from ${name(hadith)}`];
  });
}
