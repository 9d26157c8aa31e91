import { G, Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';
import { CANVAS } from './canvas';

const DRAWN_HEIGHT = 60;

type PortalProps = { x: number; height: number; green?: boolean };

export function Portal({ x, height, green }: PortalProps) {
  const { scene } = usePalette();
  return (
    <G transform={`translate(${x} ${CANVAS.ground}) scale(${height / DRAWN_HEIGHT})`}>
      <Path d="M-30-60h60V0h-60z" fill={scene.walls} stroke={scene.shade} />
      <Path d="M-32-61h64v5h-64z" fill={scene.shade} />
      <Path d="M-14 0v-26q0-13 14-21q14 8 14 21v26z" fill={green ? scene.dome : scene.arches} />
      <Path d="M-7 0v-18q0-7 7-11q7 4 7 11v18z" fill="black" opacity={0.25} />
    </G>
  );
}
