import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';

type GridProps = { columns: number; children: ReactNode };

export function Grid({ columns, children }: GridProps) {
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        // Rounded down, because three exact thirds can add up to more than the row.
        <View style={[styles.cell, { flexBasis: `${Math.floor(100 / columns)}%` }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { flexGrow: 1, padding: SPACE.xs },
});
