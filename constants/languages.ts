export const LANGUAGES = ['tr', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** One text in every language. */
export type Words = Record<Language, string>;

/** Each in its own words, so that it can be found from the other. */
export const LANGUAGE_NAMES: Words = { tr: 'Türkçe', en: 'English' };
