import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';
import { DIAL_CANVAS, pathPoint, RIM_RADIUS } from './geometry';

const TICKS_RADIUS = RIM_RADIUS - 9;
const STAR_RADIUS = 74;

function ticks(everyDegrees: number, length: number): string {
  return Array.from({ length: 360 / everyDegrees }, (_, index) => {
    const angle = index * everyDegrees;
    return `M${pathPoint(angle, TICKS_RADIUS)}L${pathPoint(angle, TICKS_RADIUS - length)}`;
  }).join('');
}

function square(turned: number): string {
  return `M${[0, 90, 180, 270].map((corner) => pathPoint(corner + turned, STAR_RADIUS)).join('L')}z`;
}

const FINE_TICKS = ticks(5, 6);
const BOLD_TICKS = ticks(30, 13);
const STAR = square(0) + square(45);

type RoseProps = { aligned?: boolean };

export const Rose = memo(function Rose({ aligned }: RoseProps) {
  const { secondary, onPrimary } = usePalette();
  return (
    <Svg {...DIAL_CANVAS} style={StyleSheet.absoluteFill}>
      <G fill="none" stroke={aligned ? onPrimary : secondary}>
        <Path d={FINE_TICKS} opacity={0.55} />
        <Path d={BOLD_TICKS} strokeWidth={2} />
        <Path d={STAR} strokeWidth={2} opacity={0.18} />
      </G>
    </Svg>
  );
});
