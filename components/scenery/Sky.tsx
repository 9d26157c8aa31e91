import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/useTheme';

export function Sky() {
  const { skyTop, skyHorizon, page } = usePalette();
  // Seen only in the gutters beside the cards, the full horizon would glare.
  const softHorizon = `${skyHorizon}99`;
  return (
    <LinearGradient
      colors={[skyTop, skyTop, softHorizon, page]}
      locations={[0, 0.2, 0.62, 1]}
      style={styles.sky}
    />
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', top: 0, left: 0, right: 0, height: 460 },
});
