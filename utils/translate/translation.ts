import type { SpokenLanguage, TranslateReply, TranslateRequest } from '../../api/contract';
import type { Instant } from '../time/zone';

export type Direction = TranslateRequest;

/** Something said, and the same in the other language. */
export type Utterance = Direction & TranslateReply & { id: string };

export type Translation = Utterance & { createdAt: Instant };

export function reverse({ srcLang, tgtLang }: Direction): Direction {
  return { srcLang: tgtLang, tgtLang: srcLang };
}

/** Choosing the language of the other side swaps the two. */
export function withLanguage(
  direction: Direction,
  side: keyof Direction,
  language: SpokenLanguage,
): Direction {
  const chosen = { ...direction, [side]: language };
  return chosen.srcLang === chosen.tgtLang ? reverse(direction) : chosen;
}

export function isInArabicScript(language: SpokenLanguage): boolean {
  return language === 'ar' || language === 'ur' || language === 'fa';
}
