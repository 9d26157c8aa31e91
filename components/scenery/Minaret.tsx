import { Circle, G, Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';
import { CANVAS } from './canvas';

type MinaretProps = { x: number; height: number };

export function Minaret({ x, height }: MinaretProps) {
  const { scene } = usePalette();
  const tip = -height;
  const upperBalcony = -0.68 * height;
  const lowerBalcony = -0.44 * height;
  const rightSide = `V${upperBalcony}h1.3V${lowerBalcony}H6V0z`;

  return (
    <G transform={`translate(${x} ${CANVAS.ground})`}>
      <Path
        fill={scene.walls}
        d={`M-6 0V${lowerBalcony}h1.5V${upperBalcony}h1.3V${tip + 16}L0 ${tip}l3.2 16${rightSide}`}
      />
      <Path fill={scene.shade} d={`M1.5 0V${tip + 8}l1.7 8${rightSide}`} />
      <Path
        fill={scene.shade}
        d={`M-9 ${lowerBalcony - 3}h18l-3 6h-12zM-7 ${upperBalcony - 3}h14l-2.5 5h-9z`}
      />
      <Path
        stroke={scene.arches}
        strokeWidth={2}
        strokeLinecap="round"
        d={`M0 ${1 - 0.58 * height}v5`}
      />
      <Circle cy={tip - 2.5} r={1.7} fill={scene.arches} />
    </G>
  );
}
