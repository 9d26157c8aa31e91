import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useLargeText } from '../../hooks/useTheme';

type SideBySideProps = { children: ReactNode };

/** Equal columns, which are stacked at large text sizes. */
export function SideBySide({ children }: SideBySideProps) {
  const stacked = useLargeText();
  return (
    <View style={[styles.group, !stacked && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={!stacked && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
