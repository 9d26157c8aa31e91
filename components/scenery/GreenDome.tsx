import { G, Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';
import { Dome } from './Dome';

type GreenDomeProps = { x: number };

/** The dome of the Prophet's Mosque, on the drum that lifts it above an `Arcade`. */
export function GreenDome({ x }: GreenDomeProps) {
  const { scene } = usePalette();
  return (
    <G transform={`translate(${x} 94)`}>
      <Path fill={scene.dome} d="M-29 2h58v20h-58z" />
      <Path fill={scene.shade} d="M-32 0h64v4h-64z" />
      <Path
        stroke={scene.arches}
        strokeWidth={4}
        strokeLinecap="round"
        d="M-18 10v5M-6 10v5M6 10v5M18 10v5"
      />
      <Dome x={0} y={0} radius={29} green />
    </G>
  );
}
