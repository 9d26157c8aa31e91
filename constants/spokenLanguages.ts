import type { SpokenLanguage } from '../api/contract';

/** In each language's own words, for the person that the pilgrim is talking to. */
export const OWN_WORDS: Record<SpokenLanguage, { name: string; speakNow: string }> = {
  tr: { name: 'Türkçe', speakNow: 'Şimdi konuşun' },
  ar: { name: 'العربية', speakNow: 'تكلم الآن' },
  en: { name: 'English', speakNow: 'Speak now' },
  ur: { name: 'اردو', speakNow: 'اب بولیں' },
  id: { name: 'Bahasa Indonesia', speakNow: 'Silakan bicara' },
  fa: { name: 'فارسی', speakNow: 'حالا صحبت کنید' },
  fr: { name: 'Français', speakNow: 'Parlez maintenant' },
  de: { name: 'Deutsch', speakNow: 'Sprechen Sie jetzt' },
};
