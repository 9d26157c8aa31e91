import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { GILDING } from '../../constants/quran';
import { useLargeText, useTypeStyle } from '../../hooks/useTheme';
import { Text } from '../ui/Text';

/** Room for three digits. */
const SIDE_IN_EMS = 2.5;
const LARGE_TEXT_ZOOM = 0.8;

type VerseDiscProps = { number: number };

export function VerseDisc({ number }: VerseDiscProps) {
  const zoom = useLargeText() ? LARGE_TEXT_ZOOM : 1;
  const side = Number(useTypeStyle('label', zoom).fontSize) * SIDE_IN_EMS;
  return (
    <View style={[styles.disc, { width: side, height: side }]}>
      <Text variant="label" zoom={zoom} style={styles.number}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: GILDING.fill,
  },
  number: { color: GILDING.ink },
});
