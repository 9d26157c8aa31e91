import { Path, Rect } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';
import { CANVAS } from './canvas';
import { rowOfSpots, stamp } from './spots';

type WallProps = { from: number; to: number; height: number };

/** A wall with a row of slits, which also reads as a railing when it is low. */
export function Wall({ from, to, height }: WallProps) {
  const { scene } = usePalette();
  const top = CANVAS.ground - height;
  const slits = rowOfSpots({ from: from + 10, to: to - 10, gap: 10, y: top + 6 });
  return (
    <>
      <Rect x={from} y={top} width={to - from} height={height} fill={scene.walls} />
      <Rect x={from - 1} y={top} width={to - from + 2} height={3} fill={scene.shade} />
      <Path d={stamp('m-1.5 0h3v8h-3z', slits)} fill={scene.arches} opacity={0.85} />
    </>
  );
}
