import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useLargeText } from '../../hooks/useTheme';
import { Text } from '../ui/Text';

type MarkedLineProps = { mark: ReactNode; children: string };

/** An item of a list. At large text sizes its mark stands above it, to leave it the full width. */
export function MarkedLine({ mark, children }: MarkedLineProps) {
  const stacked = useLargeText();
  return (
    <View style={stacked ? styles.stack : styles.row}>
      {mark}
      <Text style={!stacked && styles.words}>{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.xs },
  row: { flexDirection: 'row', gap: SPACE.md },
  words: { flex: 1 },
});
