import { QuranScreen } from '../../screens/QuranScreen';
import { SurahScreen } from '../../screens/SurahScreen';

export const quranAnytimeRoutes = {};
export const quranOpenRoutes = {};
export const quranGuestRoutes = {
  Quran: { screen: QuranScreen, linking: 'quran' },
  Surah: {
    screen: SurahScreen,
    linking: { path: 'quran/:surah/:verse?', parse: { surah: Number, verse: Number } },
  },
};
