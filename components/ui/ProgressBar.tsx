import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import type { Ink } from '../../constants/palettes';
import { useInk } from '../../hooks/useTheme';

type ProgressBarProps = { fraction: number; ink?: Ink };

/** Screen readers skip it, so say the same in words beside it. */
export function ProgressBar({ fraction, ink = 'primary' }: ProgressBarProps) {
  const backgroundColor = useInk(ink);
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[StyleSheet.absoluteFill, styles.track, { backgroundColor }]} />
      <View style={[styles.bar, { backgroundColor, width: `${Math.round(fraction * 100)}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
  track: { opacity: 0.22 },
});
