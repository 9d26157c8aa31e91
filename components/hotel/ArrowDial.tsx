import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';
import { FONTS } from '../../constants/typography';
import { usePalette } from '../../hooks/useTheme';

const CANVAS = { viewBox: '-100 -100 200 200', width: '100%', height: '100%' };
/** North has its letter in place of a tick. */
const TICKS = Array.from({ length: 23 }, (_, index) => (index + 1) * 15);

type ArrowDialProps = { bearing: number; heading: SharedValue<number>; isTrusted: boolean };

export function ArrowDial({ bearing, heading, isTrusted }: ArrowDialProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const ring = useAnimatedStyle(() => ({ transform: [{ rotate: `${-heading.get()}deg` }] }));
  const arrow = useAnimatedStyle(() => ({
    transform: [{ rotate: `${bearing - heading.get()}deg` }],
  }));

  return (
    <View aria-hidden style={styles.dial}>
      <Animated.View style={[StyleSheet.absoluteFill, ring]}>
        <Svg {...CANVAS}>
          <Circle r={99} fill={palette.cell} />
          <Circle r={74} fill={isTrusted ? palette.primary : palette.secondary} />
          {TICKS.map((degrees) => (
            <Line
              key={degrees}
              y1={-92}
              y2={degrees % 90 === 0 ? -81 : -88}
              transform={`rotate(${degrees})`}
              stroke={palette.secondary}
              strokeWidth={1.5}
              strokeLinecap="round"
            />
          ))}
          <SvgText
            transform="translate(0 -81)"
            textAnchor="middle"
            fontFamily={FONTS.extrabold}
            fontSize={16}
            fill={palette.error}
          >
            {t('qibla.cardinals.north')}
          </SvgText>
        </Svg>
      </Animated.View>
      <Animated.View testID="hotel-arrow" style={[StyleSheet.absoluteFill, arrow]}>
        <Svg {...CANVAS}>
          <Path
            d="M0-52L34-8H12V46H-12V-8H-34Z"
            fill={palette.onPrimary}
            stroke={palette.onPrimary}
            strokeWidth={6}
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: '78%', maxWidth: 300, aspectRatio: 1, overflow: 'hidden' },
});
