import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';
import type { HolyPlace } from '../../utils/holyPlaces/holyPlace';
import { CANVAS } from '../scenery/canvas';
import { Hills } from '../scenery/Hills';
import { ProphetsMosque, SacredMosque } from '../scenery/Skyline';
import { SunOrMoon } from '../scenery/SunOrMoon';
import { DRAWINGS } from './drawings';

const HEADROOM = 15;
const FOREGROUND = 30;
const HEIGHT = HEADROOM + CANVAS.ground + FOREGROUND;
const CITY_SKYLINES = { mecca: SacredMosque, medina: ProphetsMosque };

type PlaceDrawingProps = { place: HolyPlace };

/** A place that staff have added has no drawing of its own, and takes its city's skyline. */
export const PlaceDrawing = memo(function PlaceDrawing({ place }: PlaceDrawingProps) {
  const { skyTop, skyHorizon, scene } = usePalette();
  const Subject = DRAWINGS[place.id] ?? CITY_SKYLINES[place.city];

  return (
    <LinearGradient colors={[skyTop, skyHorizon]} style={styles.sky}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 ${-HEADROOM} ${CANVAS.width} ${HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <SunOrMoon x={326} />
        <Hills />
        <Path d={`M0 ${CANVAS.ground}H${CANVAS.width}v${FOREGROUND}H0z`} fill={scene.shade} />
        <Subject />
      </Svg>
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  sky: { width: '100%', aspectRatio: CANVAS.width / HEIGHT },
});
