import type { SpokenLanguage } from '../../api/contract';

/** What the stand-ins hear in every recording, and so also its translation. */
export const SAMPLE_SENTENCE: Record<SpokenLanguage, string> = {
  tr: 'Örnek: En yakın eczane nerede?',
  ar: 'مثال: أين أقرب صيدلية؟',
  en: 'Sample: Where is the nearest pharmacy?',
  ur: 'نمونہ: قریب ترین فارمیسی کہاں ہے؟',
  id: 'Contoh: Di mana apotek terdekat?',
  fa: 'نمونه: نزدیک‌ترین داروخانه کجاست؟',
  fr: 'Exemple : Où est la pharmacie la plus proche ?',
  de: 'Beispiel: Wo ist die nächste Apotheke?',
};
