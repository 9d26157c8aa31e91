import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, PILL_CLEARANCE, SPACE } from '../../constants/layout';
import { SkylineContext } from '../../contexts/themeContext';
import { usePalette } from '../../hooks/useTheme';
import { Skyline } from '../scenery/Skyline';

/** A sky as tall as the screen, since here the skyline stands at its foot. */
export function TallSky() {
  const { skyTop, skyHorizon } = usePalette();
  return (
    <LinearGradient
      colors={[skyTop, skyTop, skyHorizon]}
      locations={[0, 0.2, 0.85]}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Mecca's skyline wherever the pilgrim is, on ground that runs on under the pill. */
export const Horizon = memo(function Horizon() {
  const { scene, page } = usePalette();
  const height = useSafeAreaInsets().bottom + PILL_CLEARANCE + SPACE.xs;
  return (
    <View style={styles.horizon}>
      <SkylineContext value="mecca">
        <Skyline />
      </SkylineContext>
      <LinearGradient
        colors={[scene.shade, page]}
        style={{ height, marginBottom: -height - SPACE.sm }}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  horizon: { marginTop: 'auto', marginHorizontal: -GUTTER },
});
