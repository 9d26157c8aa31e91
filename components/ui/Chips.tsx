import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { usePalette } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipsProps = { chips: readonly { label: string; icon?: IconName; onPress: () => void }[] };

/** Small shortcuts that wrap onto as many lines as they need. */
export function Chips({ chips }: ChipsProps) {
  const { cell } = usePalette();
  return (
    <View style={styles.chips}>
      {chips.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          label={label}
          onPress={() => onPress()}
          style={[styles.chip, { backgroundColor: cell }]}
        >
          {icon && <Icon name={icon} ink="primary" />}
          <Text variant="strong" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.hero,
  },
  label: { flexShrink: 1 },
});
