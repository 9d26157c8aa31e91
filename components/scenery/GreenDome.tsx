import { G, Rect } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';
import { Dome } from './Dome';

type GreenDomeProps = { x: number };

/** The dome of the Prophet's Mosque, on the drum that lifts it above an `Arcade`. */
export function GreenDome({ x }: GreenDomeProps) {
  const { scene } = usePalette();
  return (
    <G transform={`translate(${x} 94)`}>
      <Rect x={-29} y={2} width={58} height={20} fill={scene.dome} />
      <Rect x={-32} width={64} height={4} fill={scene.shade} />
      {[-20, -8, 4, 16].map((left) => (
        <Rect key={left} x={left} y={8} width={4} height={9} rx={2} fill={scene.arches} />
      ))}
      <Dome x={0} y={0} radius={29} green />
    </G>
  );
}
