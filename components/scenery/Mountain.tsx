import { Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';

type MountainProps = {
  outline: string;
  /** The faces that are turned from the light. */
  shadow: string;
};

/** Bare rock of any size, from a boulder to a range. */
export function Mountain({ outline, shadow }: MountainProps) {
  const { scene, isDark } = usePalette();
  return (
    <>
      <Path d={outline} fill={scene.shade} />
      <Path d={outline} fill={scene.arches} opacity={isDark ? 0.2 : 0.7} />
      <Path d={shadow} fill="black" opacity={isDark ? 0.25 : 0.13} />
    </>
  );
}
