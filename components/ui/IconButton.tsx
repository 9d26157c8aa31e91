import { StyleSheet } from 'react-native';
import { RADIUS, TARGET } from '../../constants/layout';
import type { Ink } from '../../constants/palettes';
import { usePalette } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  kind?: 'disc' | 'filled' | 'plain';
  ink?: Ink;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  kind = 'disc',
  ink,
  disabled,
}: IconButtonProps) {
  const palette = usePalette();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.button,
        kind === 'disc' && {
          backgroundColor: palette.card,
          borderWidth: 1,
          borderColor: palette.border,
        },
        kind === 'filled' && { backgroundColor: palette.primary },
      ]}
    >
      <Icon name={icon} ink={kind === 'filled' ? 'onPrimary' : ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
