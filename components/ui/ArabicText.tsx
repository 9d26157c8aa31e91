import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { Text } from './Text';

export function ArabicText({
  variant = 'arabic',
  align = 'right',
  style,
  ...rest
}: ComponentProps<typeof Text>) {
  return (
    <Text
      variant={variant}
      align={align}
      accessibilityLanguage="ar"
      style={[styles.arabic, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // Android clips a line's last word unless the text has the full width and room at its sides.
  arabic: { alignSelf: 'stretch', paddingHorizontal: SPACE.sm, writingDirection: 'rtl' },
});
