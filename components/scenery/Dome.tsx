import { G, Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';

const DRAWN_RADIUS = 10;

type DomeProps = {
  x: number;
  /** Where its base is. */
  y: number;
  radius: number;
  green?: boolean;
};

export function Dome({ x, y, radius, green }: DomeProps) {
  const { scene } = usePalette();
  const scale = radius / DRAWN_RADIUS;
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path
        fill={green ? scene.dome : scene.walls}
        d="M-10 0c-1.4-8 5.5-11 10-14.5c4.5 3.5 11.4 6.5 10 14.5z"
      />
      <Path fill="black" opacity={0.13} d="M3.5 0c1.4-7-1-11-3.5-14.5c4.5 3.5 11.4 6.5 10 14.5z" />
      <Path
        stroke={scene.arches}
        strokeWidth={1.6 / scale}
        strokeLinecap="round"
        d="M0-14.5v-3.5"
      />
    </G>
  );
}
