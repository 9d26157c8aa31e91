import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SPACE } from '../../constants/layout';
import { ROUNDS } from '../../constants/rites';
import { useLargeText, usePalette } from '../../hooks/useTheme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SIZE = 232;
const DISC = 182;
const STROKE = 13;
const RADIUS = (SIZE - STROKE) / 2;
/** The share of a round that is left blank at each end of its arc. */
const GAP = 0.105;

/** From the top and against the clock, as a tawaf goes. */
function pointAt(rounds: number): string {
  const angle = (2 * Math.PI * rounds) / ROUNDS;
  return `${SIZE / 2 - RADIUS * Math.sin(angle)} ${SIZE / 2 - RADIUS * Math.cos(angle)}`;
}

const ARCS = Array.from(
  { length: ROUNDS },
  (_, round) => `M ${pointAt(round + GAP)} A ${RADIUS} ${RADIUS} 0 0 0 ${pointAt(round + 1 - GAP)}`,
);

type CounterDialProps = { rounds: number; onPress: () => void };

/** The whole width of the card takes the tap, for a thumb that is not being watched. */
export function CounterDial({ rounds, onPress }: CounterDialProps) {
  const { t } = useTranslation();
  const { primary, border } = usePalette();
  const largeText = useLargeText();
  const state = rounds < ROUNDS ? 'counting' : 'full';
  const caption = (
    <Text variant="strong" ink={largeText ? 'primary' : 'onPrimary'} align="center">
      {t(`guide.dial.${state}.caption`)}
    </Text>
  );

  return (
    <Touchable
      label={t(`guide.dial.${state}.label`, { rounds })}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.dial}>
        <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
          {ARCS.map((arc, index) => (
            <Path
              key={arc}
              d={arc}
              fill="none"
              stroke={index < rounds ? primary : border}
              strokeWidth={STROKE}
              strokeLinecap="round"
            />
          ))}
        </Svg>
        <View style={[styles.disc, { backgroundColor: primary }]}>
          <View style={styles.count}>
            <Text variant="display" zoom={1.25} ink="onPrimary">
              {rounds}
            </Text>
            <Text variant="title" zoom={1.2} ink="onPrimary">
              / {ROUNDS}
            </Text>
          </View>
          {!largeText && caption}
        </View>
      </View>
      {largeText && caption}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', gap: SPACE.xs },
  dial: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
});
