import { Circle, G, Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';
import { CANVAS } from './canvas';

type FloodlightProps = { x: number; height: number };

export function Floodlight({ x, height }: FloodlightProps) {
  const { scene } = usePalette();
  return (
    <G transform={`translate(${x} ${CANVAS.ground - height})`} fill={scene.arches}>
      <Circle r={13} opacity={0.22} />
      <Path d={`M-7-2h14v4h-6.2L1.5 ${height}h-3L-0.8 2h-6.2z`} />
    </G>
  );
}
