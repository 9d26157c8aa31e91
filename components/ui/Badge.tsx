import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { usePalette } from '../../hooks/useTheme';
import { Text } from './Text';

type BadgeProps = { label: string };

export function Badge({ label }: BadgeProps) {
  const { cell } = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: cell }]}>
      <Text variant="label" ink="primary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
  },
});
