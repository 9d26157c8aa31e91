import { LargeTranslationScreen } from '../../screens/LargeTranslationScreen';
import { PhrasesScreen } from '../../screens/PhrasesScreen';
import { TranslateScreen } from '../../screens/TranslateScreen';
import { QuranScreen } from '../../screens/QuranScreen';
import { SurahScreen } from '../../screens/SurahScreen';

export const quranAnytimeRoutes = {};
export const quranOpenRoutes = {};
export const quranGuestRoutes = {
  Translate: { screen: TranslateScreen, linking: 'translate' },
  Phrases: { screen: PhrasesScreen, linking: 'phrases' },
  LargeTranslation: { screen: LargeTranslationScreen },
  Quran: { screen: QuranScreen, linking: 'quran' },
  Surah: {
    screen: SurahScreen,
    linking: { path: 'quran/:surah/:verse?', parse: { surah: Number, verse: Number } },
  },
};
