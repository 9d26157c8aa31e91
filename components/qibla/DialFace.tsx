import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';
import { DIAL_CANVAS, RIM_RADIUS } from './geometry';

type DialFaceProps = {
  label: string;
  aligned?: boolean;
  /** Gives way further, to keep a long message in view. */
  small?: boolean;
  children: ReactNode;
};

/** The disc under the dial's layers. It takes the height that the rest of the screen leaves. */
export function DialFace({ label, aligned, small, children }: DialFaceProps) {
  const { card, primary } = usePalette();
  return (
    <View style={[styles.room, small && styles.small]}>
      <View accessible role="img" aria-label={label} style={styles.square}>
        <Svg {...DIAL_CANVAS}>
          {aligned && <Circle r={RIM_RADIUS + 12} fill={primary} opacity={0.25} />}
          <Circle
            testID="dial-disc"
            r={RIM_RADIUS}
            fill={aligned ? primary : card}
            stroke={primary}
            strokeWidth={2}
          />
        </Svg>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 272, maxHeight: 352, alignItems: 'center' },
  small: { minHeight: 180 },
  square: { position: 'absolute', height: '100%', aspectRatio: 1, overflow: 'hidden' },
});
