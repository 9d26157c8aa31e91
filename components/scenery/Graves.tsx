import { Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';
import { rowOfSpots, stamp } from './spots';

const SPOTS = [
  ...rowOfSpots({ from: 20, to: 380, gap: 44, y: 161, stray: 1 }),
  ...rowOfSpots({ from: 42, to: 360, gap: 44, y: 173, stray: 1 }),
];

/** Low mounds across the foreground, each marked by one plain stone. */
export function Graves() {
  const { scene, secondary } = usePalette();
  return (
    <>
      <Path d={stamp('m-13 0q13-11 26 0z', SPOTS)} fill={scene.arches} opacity={0.5} />
      <Path d={stamp('m-15 0l1-7l3-1l2 8z', SPOTS)} fill={secondary} opacity={0.8} />
    </>
  );
}
