import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { findSurah } from '../../utils/quran/surahs';

/** What the buttons to the surahs on either side need. */
export function useNeighbourSurahs(number: number) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const buttonTo = (surah: number, label: string) => ({
    label,
    disabled: !findSurah(surah),
    onPress: () => navigation.navigate('Surah', { surah }),
  });

  return {
    previous: buttonTo(number - 1, t('quran.previousSurah')),
    next: buttonTo(number + 1, t('quran.nextSurah')),
  };
}
