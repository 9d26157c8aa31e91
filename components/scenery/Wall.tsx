import { Path } from 'react-native-svg';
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
      <Path d={`M${from} ${top}H${to}v${height}H${from}z`} fill={scene.walls} />
      <Path d={`M${from - 1} ${top}H${to + 1}v3H${from - 1}z`} fill={scene.shade} />
      <Path d={stamp('m-1.5 0h3v8h-3z', slits)} fill={scene.arches} opacity={0.85} />
    </>
  );
}
