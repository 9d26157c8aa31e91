import { Circle, G, Path } from 'react-native-svg';
import { useLight, usePalette } from '../../hooks/useTheme';

const STARS = [
  [24, 30],
  [76, 10],
  [146, 22],
  [178, 6],
  [216, 30],
  [246, 12],
  [368, 22],
] as const;
const HEIGHTS = { dawn: 62, day: 31, dusk: 56, night: 28 };

type SunOrMoonProps = { x: number };

export function SunOrMoon({ x }: SunOrMoonProps) {
  const light = useLight();
  const { scene } = usePalette();
  const y = HEIGHTS[light];

  if (light !== 'night') {
    return (
      <G fill={scene.orb}>
        <Circle cx={x} cy={y} r={29} opacity={0.3} />
        <Circle cx={x} cy={y} r={17} />
      </G>
    );
  }
  return (
    <G fill={scene.orb}>
      <Path d={`M${x + 3} ${y - 16}a16 16 0 1 0 12 22a13 13 0 0 1-12-22z`} />
      {STARS.map(([starX, starY]) => (
        <Circle key={starX} cx={starX} cy={starY} r={1.1} opacity={0.7} />
      ))}
    </G>
  );
}
