import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { DIAL_SIDE, dialPoint } from './geometry';

const ORBIT = 106;
const SIDE = 56;

function share(length: number) {
  return `${(100 * length) / DIAL_SIDE}%` as const;
}

type UprightProps = {
  bearing: number;
  heading: SharedValue<number>;
  /** Drawn around (0, 0), in the dial's units. */
  children: ReactNode;
};

/** A mark that rides the rose at a bearing, and turns back by as much as the rose turns. */
export function Upright({ bearing, heading, children }: UprightProps) {
  const turnedBack = useAnimatedStyle(() => ({ transform: [{ rotate: `${heading.get()}deg` }] }));
  const { x, y } = dialPoint(bearing, ORBIT);
  const corner = (DIAL_SIDE - SIDE) / 2;

  return (
    <Animated.View
      style={[styles.mark, { left: share(corner + x), top: share(corner + y) }, turnedBack]}
    >
      <Svg width="100%" height="100%" viewBox={`${-SIDE / 2} ${-SIDE / 2} ${SIDE} ${SIDE}`}>
        {children}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', width: share(SIDE), height: share(SIDE) },
});
