import { G, Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';
import { rowOfSpots, stamp } from './spots';

const WIDTH = 32;

type TentsProps = { x: number; y: number; count: number; scale: number };

/** A row of tents with its middle on (x, y). */
export function Tents({ x, y, count, scale }: TentsProps) {
  const { scene, isDark } = usePalette();
  const reach = ((count - 1) * WIDTH) / 2;
  const spots = rowOfSpots({ from: -reach, to: reach, gap: WIDTH, y: 0 });
  const tents = stamp('m-15 0v-9q11-4 15-14q4 10 15 14v9z', spots);

  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d={tents} fill={scene.walls} stroke={scene.shade} strokeWidth={0.8} />
      {isDark && <Path d={tents} fill={scene.orb} opacity={0.3} />}
      <Path d={stamp('m0-23q4 10 15 14v9h-9v-9z', spots)} fill="black" opacity={0.13} />
      <Path d={stamp('m-7 0l3.5-8l3.5 8z', spots)} fill={scene.arches} />
    </G>
  );
}
