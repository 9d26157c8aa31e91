import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useLargeText, usePalette } from '../../hooks/useTheme';
import { type CompassStatus, isFault } from '../../utils/compass/status';
import { formatBearing } from '../../utils/geo/formatBearing';
import { CardinalLetters } from './CardinalLetters';
import { DialFace } from './DialFace';
import { DIAL_CANVAS, RIM_RADIUS } from './geometry';
import { KaabaMark } from './KaabaMark';
import { Needle } from './Needle';
import { Rose } from './Rose';
import { TurnArc } from './TurnArc';
import { Upright } from './Upright';

const POINTER = `M0 ${4 - RIM_RADIUS}l11-21h-22z`;

type DialProps = {
  bearing: number;
  heading: SharedValue<number>;
  status: CompassStatus;
  aligned: boolean;
};

/** It turns on the UI thread, and is not drawn again when only the words under it change. */
export const Dial = memo(function Dial({ bearing, heading, status, aligned }: DialProps) {
  const { t } = useTranslation();
  const { text } = usePalette();
  const largeText = useLargeText();
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${-heading.get()}deg` }] }));
  const still = status === 'absent';
  const reliable = status === 'reliable';
  const label = t(`qibla.dial.${still ? 'still' : 'live'}`, { bearing: formatBearing(bearing) });

  return (
    <DialFace label={label} aligned={aligned} small={largeText && (still || isFault(status))}>
      <Animated.View testID="dial-rose" style={[StyleSheet.absoluteFill, turned]}>
        <Rose aligned={aligned} />
        <CardinalLetters kaabaAt={bearing} heading={heading} aligned={aligned} />
        <Needle bearing={bearing} aligned={aligned} doubtful={!reliable && !still} />
        <Upright bearing={bearing} heading={heading}>
          <KaabaMark />
        </Upright>
      </Animated.View>
      {reliable && !aligned && <TurnArc bearing={bearing} heading={heading} />}
      {!still && (
        <Svg {...DIAL_CANVAS} style={StyleSheet.absoluteFill}>
          <Path d={POINTER} fill={text} />
        </Svg>
      )}
    </DialFace>
  );
});
