import { G, Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';

type CanopyProps = { x: number };

/** One of the great umbrellas in the courtyard of the Prophet's Mosque. */
export function Canopy({ x }: CanopyProps) {
  const { scene } = usePalette();
  return (
    <G transform={`translate(${x} 172)`} stroke={scene.arches} strokeLinejoin="round">
      <Path d="M0 0v-24" strokeWidth={3} />
      <Path d="M0-20q-6-13-30-18h60q-24 5-30 18l-11-18m11 18l11-18" fill={scene.walls} />
    </G>
  );
}
