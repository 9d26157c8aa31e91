import { G, Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';
import { CANVAS } from './canvas';

const FRONDS = [
  'M0 0q-15-5-21 10q9-8 21-10',
  'M0 0q15-5 21 10q-9-8-21-10',
  'M0 0q-10-14-23-5q12-2 23 5',
  'M0 0q10-14 23-5q-12-2-23 5',
  'M0 0q0-15-12-17q7 7 12 17',
  'M0 0q0-15 12-17q-7 7-12 17',
].join('');

type PalmProps = { x: number; height: number };

export function Palm({ x, height }: PalmProps) {
  const { scene } = usePalette();
  return (
    <G transform={`translate(${x} ${CANVAS.ground + 6 - height})`}>
      <Path d={`M-1.2 0h2.4L3 ${height}h-6z`} fill={scene.arches} opacity={0.75} />
      <Path d={FRONDS} fill={scene.dome} stroke={scene.dome} strokeLinejoin="round" />
    </G>
  );
}
