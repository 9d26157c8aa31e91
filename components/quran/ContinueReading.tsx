import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SPACE } from '../../constants/layout';
import { useStores } from '../../hooks/useStores';
import { findSurah } from '../../utils/quran/surahs';
import { verseLabel } from '../../utils/quran/verseLabel';
import { Hero } from '../ui/Hero';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function ContinueReading() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { position } = useStore(useStores().reading);
  const surah = position && findSurah(position.surah);
  if (!surah) return null;

  const place = verseLabel(position, t);
  return (
    <Touchable
      label={`${t('quran.continue')}: ${place}`}
      onPress={() => navigation.navigate('Surah', position)}
      style={styles.card}
    >
      <Hero>
        <View style={styles.row}>
          <View style={styles.words}>
            <Text ink="onGradient">{t('quran.continue')}</Text>
            <Text variant="time" ink="goldOnGradient">
              {place}
            </Text>
          </View>
          <Icon name="chevron-right" size="lg" ink="goldOnGradient" />
        </View>
        <ProgressBar fraction={position.verse / surah.verseCount} ink="goldOnGradient" />
      </Hero>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
