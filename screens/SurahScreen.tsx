import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Reader } from '../components/quran/Reader';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { LightContext } from '../contexts/themeContext';
import { useLight } from '../hooks/useTheme';
import { findSurah } from '../utils/quran/surahs';

type SurahScreenProps = StaticScreenProps<{ surah: number; verse?: number }>;

export function SurahScreen({ route }: SurahScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const light = useLight();
  const { surah: number, verse } = route.params;
  const surah = findSurah(number);

  if (!surah) {
    return (
      <Screen title={t('features.Quran.title')}>
        <EmptyState title={t('quran.noMatch.title')} message={t('quran.noSuchSurah')}>
          <Button
            label={t('quran.allSurahs')}
            onPress={() => navigation.dispatch(StackActions.popTo('Quran'))}
          />
        </EmptyState>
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
