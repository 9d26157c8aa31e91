import { memo, use } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { SkylineContext } from '../../contexts/themeContext';
import { Arcade, ARCADE_ROOF } from './Arcade';
import { CANVAS } from './canvas';
import { Dome } from './Dome';
import { GreenDome } from './GreenDome';
import { Hills } from './Hills';
import { Kaaba } from './Kaaba';
import { Minaret } from './Minaret';
import { SunOrMoon } from './SunOrMoon';

const MIDDLE = CANVAS.width / 2;

export function SacredMosque() {
  return (
    <>
      {[40, 350].map((x) => (
        <Minaret key={x} x={x} height={108} />
      ))}
      {[104, 286].map((x) => (
        <Minaret key={x} x={x} height={138} />
      ))}
      {[72, 140, 250, 318].map((x) => (
        <Dome key={x} x={x} y={ARCADE_ROOF} radius={10} />
      ))}
      <Arcade x={MIDDLE} arches={17} />
      <Kaaba x={MIDDLE} y={CANVAS.ground - 1} scale={1.22} />
    </>
  );
}

export function ProphetsMosque() {
  return (
    <>
      {[52, 338].map((x) => (
        <Minaret key={x} x={x} height={104} />
      ))}
      {[112, 278].map((x) => (
        <Minaret key={x} x={x} height={136} />
      ))}
      {[148, 242].map((x) => (
        <Dome key={x} x={x} y={ARCADE_ROOF} radius={12} />
      ))}
      <GreenDome x={MIDDLE} />
      <Arcade x={MIDDLE} arches={15} />
    </>
  );
}

export const Skyline = memo(function Skyline() {
  return (
    <View aria-hidden style={styles.skyline}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CANVAS.width} ${CANVAS.ground}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <SunOrMoon x={314} />
        <Hills />
        {use(SkylineContext) === 'mecca' ? <SacredMosque /> : <ProphetsMosque />}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  skyline: { width: '100%', aspectRatio: CANVAS.width / CANVAS.ground },
});
