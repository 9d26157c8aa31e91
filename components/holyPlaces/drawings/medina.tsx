import { G, Path } from 'react-native-svg';
import { usePalette } from '../../../hooks/useTheme';
import { Arcade, ARCADE_ROOF } from '../../scenery/Arcade';
import { Dome } from '../../scenery/Dome';
import { Graves } from '../../scenery/Graves';
import { GreenDome } from '../../scenery/GreenDome';
import { Kaaba } from '../../scenery/Kaaba';
import { Minaret } from '../../scenery/Minaret';
import { Mountain } from '../../scenery/Mountain';
import { Palm } from '../../scenery/Palm';
import { Pilgrims } from '../../scenery/Pilgrims';
import { Portal } from '../../scenery/Portal';
import { ProphetsMosque } from '../../scenery/Skyline';
import { rowOfSpots, stamp } from '../../scenery/spots';
import { Wall } from '../../scenery/Wall';

const CARPET_FLOWERS = stamp(
  'm0-8q2 6 10 8q-8 2-10 8q-2-6-10-8q8-2 10-8z',
  rowOfSpots({ from: 15, to: 375, gap: 30, y: 165 }),
);

export function MasjidAnNabawi() {
  return (
    <>
      <ProphetsMosque />
      <Pilgrims at={rowOfSpots({ from: 45, to: 345, gap: 25, y: 169, stray: 5 })} />
    </>
  );
}

export function Rawda() {
  const { scene } = usePalette();
  return (
    <>
      <Minaret x={256} height={146} />
      <Dome x={82} y={ARCADE_ROOF} radius={24} />
      <G transform="translate(176 -63) scale(1.55)">
        <GreenDome x={0} />
      </G>
      <Arcade x={195} arches={18} />
      <Path d="M0 150h390v30H0z" fill={scene.dome} />
      <Path d={CARPET_FLOWERS} fill={scene.orb} opacity={0.7} />
    </>
  );
}

export function JannatAlBaqi() {
  return (
    <>
      <G transform="translate(-10 42) scale(0.64)">
        <ProphetsMosque />
      </G>
      <Wall from={-5} to={395} height={18} />
      <Portal x={300} height={36} />
      <Graves />
    </>
  );
}

export function Quba() {
  return (
    <>
      {[122, 268].map((x) => (
        <Minaret key={x} x={x} height={112} />
      ))}
      {[88, 302].map((x) => (
        <Minaret key={x} x={x} height={134} />
      ))}
      {[152, 238].map((x) => (
        <Dome key={x} x={x} y={108} radius={16} />
      ))}
      <Dome x={195} y={106} radius={27} />
      <Wall from={80} to={310} height={43} />
      <Portal x={195} height={46} />
      {[22, 368].map((x) => (
        <Palm key={x} x={x} height={48} />
      ))}
      {[52, 338].map((x) => (
        <Palm key={x} x={x} height={66} />
      ))}
    </>
  );
}

export function Qiblatayn() {
  const { gold } = usePalette();
  return (
    <>
      <Minaret x={122} height={138} />
      <Minaret x={268} height={138} />
      <Dome x={166} y={96} radius={17} />
      <Dome x={218} y={96} radius={24} />
      <Wall from={135} to={255} height={55} />
      <Arcade x={195} arches={8} />
      <Palm x={62} height={56} />
      <G fill="none" stroke={gold} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M186 165h-8m-7 0h-8m-7 0h-8m-7 0h-14m7-6l-7 6 7 6" opacity={0.5} />
        <Path d="M204 165h59m-7-6l7 6-7 6" />
      </G>
      <Kaaba x={283} y={174} scale={0.34} />
    </>
  );
}

export function Uhud() {
  return (
    <>
      <Mountain
        outline="M-4 150V92l40-22 34-32 26 6 34 36 30-8 34-20 40 8 34-6 44 22 40-8 42 14v68z"
        shadow="M70 38l26 6 34 36 30 70h-50L88 84zM194 52l40 8 16 90h-24l-14-56zM268 54l44 22 24 74h-36l-12-54z"
      />
      <Wall from={170} to={350} height={18} />
      <Mountain
        outline="M-4 180v-20l36-20 44-6 38 14 44 32z"
        shadow="M76 134l38 14 44 32H-4v-20l36-20z"
      />
      <Pilgrims at={rowOfSpots({ from: 44, to: 76, gap: 15, y: 140, stray: 1 })} />
      <Pilgrims at={rowOfSpots({ from: 196, to: 330, gap: 18, y: 168, stray: 2 })} />
    </>
  );
}

export function DhulHulayfa() {
  const { scene } = usePalette();
  return (
    <>
      <Minaret x={92} height={140} />
      <Path d="M76 150V92h4V70h4V52h16v18h4v22h4v58z" fill={scene.walls} />
      <Path d="M76 112l32-16M80 88l24-14M84 66l16-10" stroke={scene.arches} strokeWidth={2.5} />
      <Wall from={-5} to={395} height={32} />
      {[200, 244].map((x) => (
        <G key={x}>
          <Dome x={x} y={70} radius={9} />
          <Wall from={x - 10} to={x + 10} height={80} />
        </G>
      ))}
      <Portal x={222} height={62} />
      {[34, 146, 300, 352].map((x) => (
        <Palm key={x} x={x} height={56} />
      ))}
      <Pilgrims at={rowOfSpots({ from: 180, to: 270, gap: 15, y: 169, stray: 3 })} />
    </>
  );
}
