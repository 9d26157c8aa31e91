import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import type { Gradient } from '../../constants/palettes';
import { usePalette } from '../../hooks/useTheme';

type HeroProps = ViewProps & { gradient?: Gradient };

/** A gradient card. What stands on it takes the `onGradient` or `goldOnGradient` ink. */
export function Hero({ gradient, style, ...rest }: HeroProps) {
  const { hero } = usePalette();
  return (
    <LinearGradient
      colors={gradient ?? hero}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.lg,
    gap: SPACE.sm,
    borderRadius: RADIUS.hero,
  },
});
