import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { KAABA_COLORS } from '../../constants/palettes';
import { usePalette } from '../../hooks/useTheme';
import { DIAL_CANVAS } from './geometry';

const POINT = 'M0-76L13 0h-26z';
const TAIL = 'M0 46L13 0h-26z';

type NeedleProps = { bearing: number; aligned: boolean; doubtful: boolean };

export function Needle({ bearing, aligned, doubtful }: NeedleProps) {
  const { text, secondary, gold, onPrimary } = usePalette();
  return (
    <Svg {...DIAL_CANVAS} testID="dial-needle" style={StyleSheet.absoluteFill}>
      <G transform={`rotate(${bearing})`}>
        <Path d={TAIL} fill={aligned ? onPrimary : secondary} opacity={0.22} />
        {doubtful ? (
          <Path d={POINT} fill="none" stroke={secondary} strokeWidth={2} strokeDasharray="5 4" />
        ) : (
          <Path
            d={POINT}
            fill={aligned ? onPrimary : KAABA_COLORS.gold}
            stroke={aligned ? onPrimary : gold}
            strokeLinejoin="round"
          />
        )}
      </G>
      <Circle r={8} fill={aligned ? KAABA_COLORS.gold : text} />
    </Svg>
  );
}
