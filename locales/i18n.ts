import { createInstance, type TFunction } from 'i18next';
import type { Language } from '../constants/languages';
import { en } from './en';
import { tr } from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof tr };
  }
}

export type Translate = TFunction;

function createI18n(language: Language, translation: typeof tr) {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    showSupportNotice: false,
    // React Native draws text as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  return instance;
}

export const I18N = { tr: createI18n('tr', tr), en: createI18n('en', en) };

/** For text made outside React, such as an alert's. */
export function translator(language: Language): Translate {
  return I18N[language].t;
}
