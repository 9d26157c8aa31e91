import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Reader } from '../components/quran/Reader';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { LightContext } from '../contexts/themeContext';
import { useLight } from '../hooks/useTheme';
import { findSurah } from '../utils/quran/surahs';

type SurahScreenProps = StaticScreenProps<{ surah: number; verse?: number }>;

export function SurahScreen({ route }: SurahScreenProps) {
  const { t } = useTranslation();
  const light = useLight();
  const { surah: number, verse } = route.params;
  const surah = findSurah(number);

  if (!surah) {
    return (
      <Screen title={t('features.Quran.title')}>
        <EmptyState title={t('quran.noMatch.title')} message={t('quran.noSuchSurah')} />
      </Screen>
    );
  }

  return (
    // Dawn's browns suit parchment better than the day's greens.
    <LightContext value={light === 'day' ? 'dawn' : light}>
      <Reader key={number} surah={surah} verse={verse} />
    </LightContext>
  );
}
