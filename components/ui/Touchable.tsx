import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { TARGET } from '../../constants/layout';

type TouchableProps = Omit<PressableProps, 'style'> & {
  /** What a screen reader calls it. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: it has a name, a role, a thumb-sized target and a pressed look. */
export function Touchable({ label, role = 'button', disabled, style, ...rest }: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
