import { Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';
import { type Spot, stamp } from './spots';

type PilgrimsProps = { at: Spot[] };

export function Pilgrims({ at }: PilgrimsProps) {
  const { scene, gold, isDark } = usePalette();
  return (
    <>
      <Path
        d={stamp('m-4 0l1-9q3-3 6 0l1 9z', at)}
        fill={isDark ? scene.orb : 'white'}
        stroke={isDark ? scene.shade : scene.arches}
        strokeWidth={0.6}
      />
      <Path d={stamp('m-2.2-13a2.2 2.2 0 1 0 4.4 0a2.2 2.2 0 1 0-4.4 0', at)} fill={gold} />
    </>
  );
}
