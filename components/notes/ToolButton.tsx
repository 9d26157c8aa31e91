import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import type { Ink } from '../../constants/palettes';
import { usePalette } from '../../hooks/useTheme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type ToolButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Given for a tool that is either on or off. */
  on?: boolean;
  ink?: Ink;
  disabled?: boolean;
};

export function ToolButton({ icon, label, onPress, on, ink = 'text', disabled }: ToolButtonProps) {
  const { primary } = usePalette();
  return (
    <Touchable
      role={on === undefined ? 'button' : 'switch'}
      label={label}
      aria-checked={on}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.tool, on && { backgroundColor: primary }]}
    >
      <Icon name={icon} ink={on ? 'onPrimary' : ink} />
      <Text variant="tab" ink={on ? 'onPrimary' : ink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
});
