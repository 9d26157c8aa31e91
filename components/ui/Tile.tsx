import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import type { Gradient } from '../../constants/palettes';
import { Hero } from './Hero';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type TileProps = {
  icon: IconName;
  gradient: Gradient;
  title: string;
  detail?: string;
  /** Draws a lock, and is what a screen reader says of it. */
  lock?: string;
  onPress: () => void;
};

/** A cell of a `Grid` that opens something. */
export function Tile({ icon, gradient, title, detail, lock, onPress }: TileProps) {
  return (
    <Touchable
      label={[title, detail, lock].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.fill}
    >
      <Hero gradient={gradient} style={[styles.fill, styles.tile, !!detail && styles.withDetail]}>
        <Icon name={icon} size="lg" ink="goldOnGradient" />
        <Text variant="strong" ink="onGradient" align="center">
          {title}
        </Text>
        {!!detail && (
          <Text variant="secondary" ink="onGradient" align="center">
            {detail}
          </Text>
        )}
        {!!lock && (
          <View style={styles.lock}>
            <Icon name="lock" size="sm" ink="onGradient" />
          </View>
        )}
      </Hero>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  tile: {
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.tile,
  },
  withDetail: { gap: 2, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.md },
  lock: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
});
