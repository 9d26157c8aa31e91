import { Path } from 'react-native-svg';
import { PALETTES } from '../../../constants/palettes';
import { usePalette } from '../../../hooks/useTheme';
import { Arcade } from '../../scenery/Arcade';
import { Dome } from '../../scenery/Dome';
import { Floodlight } from '../../scenery/Floodlight';
import { Jamra } from '../../scenery/Jamra';
import { Kaaba } from '../../scenery/Kaaba';
import { Minaret } from '../../scenery/Minaret';
import { Mountain } from '../../scenery/Mountain';
import { Pilgrims } from '../../scenery/Pilgrims';
import { SacredMosque } from '../../scenery/Skyline';
import { rowOfSpots, type Spot } from '../../scenery/spots';
import { Tents } from '../../scenery/Tents';
import { Wall } from '../../scenery/Wall';

const BACK_ROW = rowOfSpots({ from: 14, to: 380, gap: 17, y: 162, stray: 2 });
const FRONT_ROW = rowOfSpots({ from: 22, to: 372, gap: 19, y: 175, stray: 2 });
const CROWD = [...BACK_ROW, ...FRONT_ROW];
const CLIMBERS = [0, 1, 2, 3, 4, 5].map((step): Spot => [108 + step * 14, 142 - step * 10]);
const GREEN_LIGHT = PALETTES.day.scene.dome;

export function MasjidAlHaram() {
  return (
    <>
      <SacredMosque />
      <Pilgrims at={CROWD} />
    </>
  );
}

export function TheKaaba() {
  return (
    <>
      <Arcade x={195} arches={18} />
      <Pilgrims at={BACK_ROW} />
      <Kaaba x={195} y={160} scale={2.45} />
      <Pilgrims at={FRONT_ROW} />
    </>
  );
}

export function SafaAndMarwa() {
  return (
    <>
      <Dome x={52} y={84} radius={24} />
      <Dome x={338} y={84} radius={16} />
      <Wall from={-5} to={395} height={66} />
      <Arcade x={195} arches={18} />
      <Path d="M151 114h88v4h-88z" fill={GREEN_LIGHT} />
      <Path d="M151 118h88l18 62H133z" fill={GREEN_LIGHT} opacity={0.28} />
      <Mountain
        outline="M-4 170v-44l20-18 22-6 20 10 14 18 18 10 16 30z"
        shadow="M38 102l20 10 14 18 18 10 16 30H60l-4-30-14-14z"
      />
      <Mountain
        outline="M292 170l14-24 20-8 12-16 24-6 32 16v38z"
        shadow="M362 116l32 16v38h-30l6-28z"
      />
      <Pilgrims at={rowOfSpots({ from: 120, to: 280, gap: 17, y: 168, stray: 4 })} />
    </>
  );
}

export function Arafat() {
  const { scene, isDark } = usePalette();
  return (
    <>
      <Path d="M183 76v-8h5V36l7-7 7 7v32h5v8z" fill={isDark ? scene.orb : 'white'} />
      <Path d="M197 76V31l5 5v32h5v8z" fill="black" opacity={0.13} />
      <Mountain
        outline="M30 152l26-20 24-4 16-18 24-6 14-16 24-4 12-10h52l16 12 22 4 14 18 26 6 16 16 24 6 20 16z"
        shadow="M222 74l16 12 22 4 14 18 26 6 16 16 24 6 20 16H250l-8-26-18-16z"
      />
      <Pilgrims at={[...CLIMBERS, [214, 76], [250, 112], [284, 134], ...CROWD]} />
    </>
  );
}

export function Muzdalifah() {
  return (
    <>
      <Mountain
        outline="M-4 150V78l34-16 34 34 28 12 44 42z"
        shadow="M30 62l34 34 28 12 44 42H56z"
      />
      <Minaret x={172} height={92} />
      <Minaret x={258} height={92} />
      <Wall from={160} to={270} height={26} />
      <Floodlight x={112} height={112} />
      <Floodlight x={296} height={72} />
      <Floodlight x={358} height={96} />
      <Pilgrims at={CROWD} />
    </>
  );
}

export function Mina() {
  return (
    <>
      <Mountain
        outline="M-4 150V52l36-14 40 34 36 10 62 46h60l52-42 34-6 40-22 38 12v80z"
        shadow="M32 38l40 34 36 10 62 46H70zM356 58l38 12v80h-50l18-48z"
      />
      <Tents x={195} y={128} count={11} scale={0.6} />
      <Tents x={195} y={141} count={14} scale={0.8} />
      <Tents x={195} y={158} count={13} scale={1.05} />
      <Tents x={195} y={178} count={10} scale={1.35} />
    </>
  );
}

export function Jamarat() {
  return (
    <>
      <Jamra x={62} scale={0.85} />
      <Jamra x={178} scale={1} />
      <Jamra x={312} scale={1.15} />
      <Pilgrims at={FRONT_ROW} />
    </>
  );
}
