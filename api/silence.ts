import { fold } from '../utils/text/fold';

/** Transcribers learned from subtitles, and in silence they hear the credits. */
const CREDITS = [
  'Altyazı M.K.',
  'İzlediğiniz için teşekkürler',
  'İzlediğiniz için teşekkür ederim',
  'Abone olmayı unutmayın',
  'اشتركوا في القناة',
  'شكرا على المشاهدة',
  'Thanks for watching',
  'Thank you for watching',
  'Terima kasih telah menonton',
  "Sous-titres réalisés par la communauté d'Amara.org",
  'Untertitel der Amara.org-Community',
].map(lettersOf);

/** Such as `[BLANK_AUDIO]` or `(müzik)`. */
const SOUND_CAPTIONS = /\[[^\]]*\]|\([^)]*\)/g;

function lettersOf(text: string): string {
  return fold(text).replace(/[^\p{L}\p{N}]/gu, '');
}

export function isSilence(transcript: string): boolean {
  const letters = lettersOf(transcript.replace(SOUND_CAPTIONS, ''));
  return CREDITS.reduce((rest, credit) => rest.replaceAll(credit, ''), letters) === '';
}
