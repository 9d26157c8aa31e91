import { Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';

export function Hills() {
  const { scene } = usePalette();
  return (
    <Path
      fill={scene.hills}
      d="M0 150V104l26-14 22 10 30-22 36 24 40-8 50 14 52-20 34 12 36-26 34 22 30-8v62z"
    />
  );
}
