import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACE } from '../../constants/layout';
import { usePalette } from '../../hooks/useTheme';
import { Skyline } from './Skyline';

const GROUND_HEIGHT = 280;

type SkySceneProps = { header: ReactNode; children: ReactNode };

/** The sky, the skyline and the ground, over which the screen's first card then stands. */
export function SkyScene({ header, children }: SkySceneProps) {
  const { skyTop, skyHorizon, scene, page } = usePalette();
  return (
    <>
      <LinearGradient
        colors={[skyTop, skyTop, skyHorizon]}
        locations={[0, 0.25, 1]}
        style={styles.sky}
      >
        {header}
        <View style={styles.words}>{children}</View>
        <Skyline />
      </LinearGradient>
      <LinearGradient colors={[scene.shade, page, page]} style={styles.ground} />
    </>
  );
}

const styles = StyleSheet.create({
  sky: { flexGrow: 1 },
  words: { flexGrow: 1, paddingHorizontal: GUTTER },
  ground: { height: GROUND_HEIGHT, marginBottom: -GROUND_HEIGHT - SPACE.sm },
});
