import { G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';
import { CANVAS } from './canvas';

const BAY = 22;
const HEIGHT = 36;

/** Where domes stand on an arcade. */
export const ARCADE_ROOF = CANVAS.ground - HEIGHT;

type ArcadeProps = {
  /** Where its middle is. */
  x: number;
  arches: number;
};

export function Arcade({ x, arches }: ArcadeProps) {
  const { scene } = usePalette();
  const width = arches * BAY + 8;
  const openings = Array.from(
    { length: arches },
    (_, bay) => `M${9 + bay * BAY} ${HEIGHT}v-17q0-6 6-10q6 4 6 10v17z`,
  );

  return (
    <G transform={`translate(${x - width / 2} ${ARCADE_ROOF})`}>
      <Rect width={width} height={HEIGHT} fill={scene.walls} />
      <Path fill={scene.shade} d={`M-2 0H${width + 2}v4H-2z`} />
      <Path fill={scene.arches} opacity={0.85} d={openings.join('')} />
    </G>
  );
}
