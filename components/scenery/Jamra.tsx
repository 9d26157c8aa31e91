import { G, Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';
import { CANVAS } from './canvas';
import { Mountain } from './Mountain';

type JamraProps = { x: number; scale: number };

/** A stoning wall in its basin, under its awning. */
export function Jamra({ x, scale }: JamraProps) {
  const { scene, gold } = usePalette();
  return (
    <G transform={`translate(${x} ${CANVAS.ground + 4}) scale(${scale})`}>
      <Mountain outline="M-20 0l2-84h36l2 84z" shadow="M8 0v-84h10l2 84z" />
      <Path d="M-19-24h38m-38-14h38m-38-14h38m-37-14h36" stroke={scene.shade} />
      <Path
        d="M-52-78q38-6 52-32q14 26 52 32q-52 8-104 0zM-44-13h88l-5 15h-78z"
        fill={scene.walls}
        stroke={scene.arches}
        strokeLinejoin="round"
      />
      <Path
        d="M-46-22q6-22 24-26M46-22q-6-22-24-26"
        fill="none"
        stroke={gold}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeDasharray="0.1 9"
      />
    </G>
  );
}
