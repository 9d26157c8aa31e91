import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import meaning from '../../assets/quran/meaning.json';
import { SPACE } from '../../constants/layout';
import { TANZIL_URL } from '../../constants/quran';
import { useNeighbourSurahs } from '../../hooks/quran/useNeighbourSurahs';
import { useOpenLink } from '../../hooks/useOpenLink';
import { surahName } from '../../utils/quran/surahs';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type SurahClosingProps = { surah: number };

export function SurahClosing({ surah }: SurahClosingProps) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { next } = useNeighbourSurahs(surah);
  const credit = t('quran.credit', { meaning: meaning.credit });

  return (
    <View style={styles.closing}>
      {!next.disabled && (
        <Button
          kind="outline"
          label={`${next.label}: ${surahName(surah + 1)}`}
          onPress={next.onPress}
        />
      )}
      <Touchable role="link" label={credit} onPress={() => void openLink(TANZIL_URL)}>
        <Text variant="secondary" ink="secondary" align="center">
          {credit}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  closing: { gap: SPACE.lg, paddingTop: SPACE.xxl },
});
