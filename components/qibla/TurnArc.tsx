import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { KAABA_COLORS } from '../../constants/palettes';
import { DIAL_CANVAS, dialPoint, pathPoint, RIM_RADIUS } from './geometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const FROM_THE_TOP = `M${pathPoint(0, RIM_RADIUS)}A${RIM_RADIUS} ${RIM_RADIUS} 0 0`;

type TurnArcProps = { bearing: number; heading: SharedValue<number> };

/** What is left to turn, along the rim from the pointer to the Kaaba. */
export function TurnArc({ bearing, heading }: TurnArcProps) {
  const arc = useAnimatedProps(() => {
    const angle = bearing - heading.get();
    const clockwise = dialPoint(angle, RIM_RADIUS).x > 0 ? 1 : 0;
    return { d: `${FROM_THE_TOP} ${clockwise} ${pathPoint(angle, RIM_RADIUS)}` };
  });

  return (
    <Svg {...DIAL_CANVAS} style={StyleSheet.absoluteFill}>
      <AnimatedPath
        animatedProps={arc}
        fill="none"
        stroke={KAABA_COLORS.gold}
        strokeWidth={8}
        strokeLinecap="round"
      />
    </Svg>
  );
}
