import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useReaderType } from '../../hooks/quran/useReaderType';
import { meaningRange, type ReaderVerse, withPauseMarksHeld } from '../../utils/quran/verses';
import { ArabicText } from '../ui/ArabicText';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { RecitedFrame } from './RecitedFrame';
import { VerseDisc } from './VerseDisc';

type VerseRowProps = { surah: number; verse: ReaderVerse; onPress: (verse: ReaderVerse) => void };

export const VerseRow = memo(function VerseRow({ surah, verse, onPress }: VerseRowProps) {
  const { t } = useTranslation();
  const { arabicZoom, meaningZoom, showsMeaning, stacked } = useReaderType();
  const name = t('quran.verse', { verse: verse.number });
  const range = meaningRange(verse);
  const closesRun = verse.number === verse.meaningTo;

  return (
    <Touchable
      label={showsMeaning && closesRun ? `${name}: ${verse.tr}` : name}
      onPress={() => onPress(verse)}
    >
      <RecitedFrame surah={surah} verse={verse.number}>
        <ArabicText variant="quran" zoom={arabicZoom} style={styles.arabic}>
          {withPauseMarksHeld(verse.arabic)}
        </ArabicText>
        <View style={[styles.foot, !stacked && styles.beside]}>
          <VerseDisc number={verse.number} />
          {showsMeaning && (
            <View style={!stacked && styles.meaning}>
              {closesRun && range !== null && (
                <Text variant="label" ink="gold" zoom={meaningZoom}>
                  {range}
                </Text>
              )}
              {closesRun ? (
                <Text accessibilityLanguage="tr" zoom={meaningZoom}>
                  {verse.tr}
                </Text>
              ) : (
                <Text variant="secondary" ink="secondary">
                  {t('quran.meaningBelow', { verse: verse.meaningTo })}
                </Text>
              )}
            </View>
          )}
        </View>
      </RecitedFrame>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  arabic: { paddingBottom: SPACE.xs },
  foot: { gap: SPACE.md, padding: SPACE.sm, paddingTop: SPACE.xs },
  beside: { flexDirection: 'row' },
  meaning: { flex: 1, justifyContent: 'center' },
});
