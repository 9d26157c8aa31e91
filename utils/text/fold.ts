const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const ARABIC_VOWEL_MARKS = /[\u064b-\u065f\u0670\u06d6-\u06ed]|\u0640/g;

/** The form that searches compare: no case, accents or Arabic vowel marks, and İ, I and ı as i. */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(LATIN_ACCENTS, '')
    .replace(ARABIC_VOWEL_MARKS, '')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replaceAll('ٱ', 'ا');
}
