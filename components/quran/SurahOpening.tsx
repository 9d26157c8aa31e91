import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SHADOW, SPACE } from '../../constants/layout';
import { PALETTES } from '../../constants/palettes';
import { useNeighbourSurahs } from '../../hooks/quran/useNeighbourSurahs';
import { useReaderType } from '../../hooks/quran/useReaderType';
import { opensWithBasmala, type Surah } from '../../utils/quran/surah';
import { BASMALA } from '../../utils/quran/tracks';
import { loadBasmala } from '../../utils/quran/verses';
import { ArabicText } from '../ui/ArabicText';
import { Hero } from '../ui/Hero';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { RecitedFrame } from './RecitedFrame';

type SurahOpeningProps = { surah: Surah };

export function SurahOpening({ surah: { number, nameAr, verseCount } }: SurahOpeningProps) {
  const { t } = useTranslation();
  const { arabicZoom } = useReaderType();
  const { previous, next } = useNeighbourSurahs(number);

  return (
    <View style={styles.opening}>
      <Hero gradient={PALETTES.day.hero} style={styles.cover}>
        <IconButton kind="plain" icon="chevron-left" ink="goldOnGradient" {...previous} />
        <View style={styles.names}>
          <ArabicText ink="goldOnGradient" align="center" zoom={1.1}>
            {nameAr}
          </ArabicText>
          <Text ink="onGradient" align="center">
            {t('quran.surahFacts', { number, verseCount })}
          </Text>
        </View>
        <IconButton kind="plain" icon="chevron-right" ink="goldOnGradient" {...next} />
      </Hero>
      {opensWithBasmala(number) && (
        <RecitedFrame surah={number} verse={BASMALA}>
          <ArabicText
            variant="quran"
            ink="gold"
            align="center"
            zoom={arabicZoom}
            style={styles.basmala}
          >
            {loadBasmala()}
          </ArabicText>
        </RecitedFrame>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  opening: { gap: SPACE.md, paddingBottom: SPACE.md },
  cover: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.md,
    boxShadow: SHADOW.card,
  },
  names: { flex: 1 },
  basmala: { paddingBottom: SPACE.md },
});
