import { G, Path } from 'react-native-svg';
import { KAABA_COLORS } from '../../constants/palettes';

type KaabaProps = { x: number; y: number; scale: number };

/** It stands on (x, y), and at a scale of 1 it is 60 wide and 55 high. */
export function Kaaba({ x, y, scale }: KaabaProps) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path fill={KAABA_COLORS.front} d="M-30-50l36-5v57l-36-3z" />
      <Path fill={KAABA_COLORS.side} d="M6-55l24 6v48L6 2z" />
      <Path
        fill={KAABA_COLORS.gold}
        d="M-30-40l36-4v5l-36 3.5zM6-44l24 5v4.5L6-39zM-8-27l9-.5v21l-9-.3z"
      />
    </G>
  );
}
