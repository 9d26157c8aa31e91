import { Circle, Path } from 'react-native-svg';
import { KAABA_COLORS } from '../../../constants/palettes';
import { usePalette } from '../../../hooks/useTheme';
import { Arcade, ARCADE_ROOF } from '../../scenery/Arcade';
import { Dome } from '../../scenery/Dome';
import { Graves } from '../../scenery/Graves';
import { Minaret } from '../../scenery/Minaret';
import { Mountain } from '../../scenery/Mountain';
import { Palm } from '../../scenery/Palm';
import { Pilgrims } from '../../scenery/Pilgrims';
import { Portal } from '../../scenery/Portal';
import { rowOfSpots } from '../../scenery/spots';
import { Wall } from '../../scenery/Wall';

const CAVE_DARK = KAABA_COLORS.front;

export function JabalAlNur() {
  const { scene } = usePalette();
  return (
    <>
      <Mountain
        outline="M30 152l62-34 44-40 20-22 4-26 14-14 26-2 16 14 6 30 34 36 52 34 52 24z"
        shadow="M200 14l16 14 6 30 34 36 52 34 52 24H232l-22-56-8-40z"
      />
      <Path
        d="M116 150l72-18-52-16 58-16-34-14 32-14-12-18"
        fill="none"
        stroke={scene.orb}
        strokeWidth={2}
        strokeDasharray="4 3"
      />
      <Circle cx={180} cy={42} r={15} fill={scene.orb} opacity={0.45} />
      <Path d="M173 49l5-14 5 1 5 13z" fill={CAVE_DARK} />
      <Pilgrims at={rowOfSpots({ from: 70, to: 112, gap: 14, y: 167, stray: 2 })} />
    </>
  );
}

export function Thawr() {
  const { scene } = usePalette();
  return (
    <>
      <Mountain
        outline="M72 154l20-58 38-40 62-18 58 12 36 40 20 64z"
        shadow="M192 38l58 12 36 40 20 64h-58l-4-62z"
      />
      <Path d="M146 154l12-38 32-16 32 14 14 40z" fill={CAVE_DARK} />
      <Path
        d="M190 100l-20 38m20-38v42m0-42l20 38M177 107l6 6 7 2 7-2 6-7M167 112l10 13 13 3 13-3 10-15M158 116l13 20 19 4 19-4 13-22"
        fill="none"
        stroke={scene.orb}
        strokeWidth={0.7}
      />
      <Mountain
        outline="M24 162l12-30 34-14 36 16 14 28zM268 164l14-28 30-10 32 14 16 24z"
        shadow="M70 118l36 16 14 28H82zM312 126l32 14 16 24h-40z"
      />
      <Path d="M52 110l14 1q4-1 6-6q4-4 7 0l4 1-4 2q0 10-11 10q-8 0-16-8z" fill={scene.orb} />
    </>
  );
}

export function JannatAlMualla() {
  return (
    <>
      <Mountain
        outline="M-4 150V84l44-30 36 10 46-34 50 40 40 8 50 40 60 32z"
        shadow="M122 30l50 40 40 8 50 40 60 32H160l-26-60zM40 54l36 10-16 50z"
      />
      <Minaret x={352} height={84} />
      <Wall from={-5} to={395} height={20} />
      <Portal x={130} height={42} green />
      <Graves />
    </>
  );
}

export function MasjidAisha() {
  return (
    <>
      <Minaret x={116} height={136} />
      <Minaret x={146} height={136} />
      <Dome x={272} y={ARCADE_ROOF} radius={16} />
      <Arcade x={195} arches={9} />
      <Portal x={206} height={68} />
      <Palm x={36} height={52} />
      <Palm x={70} height={68} />
      <Palm x={338} height={58} />
      <Pilgrims at={rowOfSpots({ from: 150, to: 264, gap: 16, y: 169, stray: 3 })} />
    </>
  );
}
