import { G, Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';
import { CANVAS } from './canvas';
import { Mountain } from './Mountain';

const COURSES = 'M-30-24h60m-60-14h60m-60-14h60m-60-14h60';
const JOINTS = 'M-12-24v-14m24 0v14M0-38v-14m-12 0v-14m24 0v14M0-66v-14';

type JamraProps = { x: number; scale: number };

/** A stoning wall in its basin, with pebbles in the air. */
export function Jamra({ x, scale }: JamraProps) {
  const { scene, gold } = usePalette();
  return (
    <G transform={`translate(${x} ${CANVAS.ground + 4}) scale(${scale})`}>
      <Mountain outline="M-30 0v-76q30-9 60 0V0z" shadow="M18 0v-79l12 3V0z" />
      <Path d={COURSES + JOINTS} fill="none" stroke={scene.shade} />
      <Path d="M-48-13h96v11q-48 7-96 0z" fill={scene.walls} />
      <Path d="M-49-14h98v3h-98z" fill={scene.arches} />
      <Path
        d="M-52-24q2-22 19-28M52-24q-2-22-19-28"
        fill="none"
        stroke={gold}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeDasharray="0.1 8"
      />
    </G>
  );
}
