import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { usePalette } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type SwitchProps = { label: string; value: boolean; onChange: (value: boolean) => void };

/** The systems' own switches are smaller than a 48-point target. */
export function Switch({ label, value, onChange }: SwitchProps) {
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View
        style={[
          styles.track,
          value && styles.on,
          { backgroundColor: value ? palette.primary : palette.secondary },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: palette.card }]}>
          {value && <Icon name="check-bold" size="sm" ink="primary" />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: { width: 54, padding: 3, borderRadius: RADIUS.pill },
  on: { alignItems: 'flex-end' },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
