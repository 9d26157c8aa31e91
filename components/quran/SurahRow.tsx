import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useLargeText } from '../../hooks/useTheme';
import type { SurahMatch } from '../../utils/quran/searchSurahs';
import { verseExists } from '../../utils/quran/surahs';
import { ArabicText } from '../ui/ArabicText';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { VerseDisc } from './VerseDisc';

export const SurahRow = memo(function SurahRow({ surah, verse }: SurahMatch) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const largeText = useLargeText();
  const { number, nameTr, nameAr, verseCount } = surah;

  const missing = verse !== undefined && !verseExists({ surah: number, verse });
  const detail =
    verse === undefined
      ? t('quran.verseCount', { verseCount })
      : t(missing ? 'quran.noSuchVerse' : 'quran.goToVerse', { verse, verseCount });

  return (
    <Touchable
      label={`${number}. ${nameTr}, ${detail}`}
      onPress={() => navigation.navigate('Surah', { surah: number, verse })}
    >
      <Card style={styles.row}>
        <VerseDisc number={number} />
        <View style={[styles.fill, !largeText && styles.names]}>
          <View style={!largeText && styles.fill}>
            <Text variant="cardTitle">{nameTr}</Text>
            <Text variant="secondary" ink={missing ? 'error' : 'secondary'}>
              {detail}
            </Text>
          </View>
          <ArabicText ink="gold" zoom={0.9}>
            {nameAr}
          </ArabicText>
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.sm },
  names: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
