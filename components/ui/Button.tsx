import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useLargeText, usePalette } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INKS = {
  filled: 'onPrimary',
  outline: 'primary',
  plain: 'primary',
  danger: 'error',
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  kind?: keyof typeof INKS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  kind = 'filled',
  icon,
  disabled,
  busy,
  style,
}: ButtonProps) {
  const palette = usePalette();
  const largeText = useLargeText();
  const ink = INKS[kind];
  const outlined = kind === 'outline' || kind === 'danger';

  return (
    <Touchable
      label={label}
      onPress={busy ? undefined : () => onPress()}
      disabled={disabled}
      aria-busy={busy}
      style={[
        styles.button,
        kind === 'filled' && { backgroundColor: palette.primary },
        outlined && { borderWidth: 1.5, borderColor: palette[ink] },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[ink]} />}
      {!busy && !largeText && icon && <Icon name={icon} ink={ink} />}
      <Text variant="cardTitle" ink={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
