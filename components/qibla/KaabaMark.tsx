import { memo } from 'react';
import { Circle, G } from 'react-native-svg';
import { KAABA_COLORS, PALETTES } from '../../constants/palettes';
import { Kaaba } from '../scenery/Kaaba';

/** Pale in every light, because the Kaaba is black. */
const DISC = PALETTES.dawn.scene.walls;

type KaabaMarkProps = { scale?: number };

export const KaabaMark = memo(function KaabaMark({ scale = 1 }: KaabaMarkProps) {
  return (
    <G transform={`scale(${scale})`}>
      <Circle r={26} fill={DISC} stroke={KAABA_COLORS.gold} strokeWidth={2 / scale} />
      <Kaaba x={0} y={14} scale={0.53} />
    </G>
  );
});
