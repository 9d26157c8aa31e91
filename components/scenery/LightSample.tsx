import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { type Light, PALETTES } from '../../constants/palettes';
import { LightContext } from '../../contexts/themeContext';
import { Skyline } from './Skyline';

type LightSampleProps = { light: Light };

export function LightSample({ light }: LightSampleProps) {
  const { skyTop, skyHorizon } = PALETTES[light];
  return (
    <LinearGradient colors={[skyTop, skyHorizon]} style={styles.sample}>
      <LightContext value={light}>
        <Skyline />
      </LightContext>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sample: { width: 96, paddingTop: SPACE.sm, borderRadius: SPACE.sm, overflow: 'hidden' },
});
