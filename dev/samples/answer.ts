const ANSWERS = {
  tr: `Bu bir örnek yanıttır; gerçek asistan sorunuza göre yanıt verir.

Umre dört adımda tamamlanır:
1. Mikatta ihrama girip niyet edin.
2. Kâbe'yi yedi şavt tavaf edin.
3. Safa ile Merve arasında sa'y yapın.
4. Saçınızı kısaltıp ihramdan çıkın.`,
  en: `This is a sample answer; the real assistant answers what you asked.

Umrah has four steps:
1. Enter ihram at the miqat and make your intention.
2. Circle the Kaaba seven times.
3. Perform sa'y between Safa and Marwa.
4. Shorten your hair and leave ihram.`,
};

const ENGLISH_WORDS = /\b(what|how|when|where|which|why|can|is|the)\b/i;

/** In the pieces in which it is streamed. */
export function sampleAnswer(question: string): string[] {
  return ANSWERS[ENGLISH_WORDS.test(question) ? 'en' : 'tr'].split(/(?= )/);
}
