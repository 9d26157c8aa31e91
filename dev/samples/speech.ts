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

/** MPEG-1 layer 3, mono, 32 kbit/s at 48 kHz: each frame is 96 bytes and lasts 24 ms. */
const FRAME = { header: [0xff, 0xfb, 0x14, 0xc0], bytes: 96 };
const FRAME_COUNT = 50;

export function silentMp3(): Uint8Array {
  const sound = new Uint8Array(FRAME.bytes * FRAME_COUNT);
  for (let start = 0; start < sound.length; start += FRAME.bytes) sound.set(FRAME.header, start);
  return sound;
}
