import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TARGET } from '../../constants/layout';
import type { Ink } from '../../constants/palettes';
import { useLargeText } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';
import { Touchable } from './Touchable';

type RowProps = {
  title: string;
  subtitle?: string;
  /** Left out at large text sizes, where the words need its room. */
  icon?: IconName;
  iconInk?: Ink;
  /** A chevron, if the row can be pressed and nothing else is given. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function Row({ title, subtitle, icon, iconInk, trailing, onPress }: RowProps) {
  const largeText = useLargeText();
  const content = (
    <>
      {icon && !largeText && <IconSquare icon={icon} ink={iconInk} />}
      <View style={styles.words}>
        <Text variant="cardTitle">{title}</Text>
        {!!subtitle && (
          <Text variant="secondary" ink="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" ink="secondary" />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={() => onPress()}
      style={[styles.row, largeText && !trailing && styles.tight]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  tight: { gap: 0 },
  words: { flex: 1 },
});
