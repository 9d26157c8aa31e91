import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { TARGET } from '../../constants/layout';
import type { TypeVariant } from '../../constants/typography';
import { usePalette, useTypeStyle } from '../../hooks/useTheme';

export type InputProps = TextInputProps & {
  label: string;
  variant?: TypeVariant;
  ref?: Ref<TextInput>;
};

/** A bare text input in the app's type. Only screen readers get its label. */
export function Input({ label, variant = 'body', style, ...rest }: InputProps) {
  const palette = usePalette();
  const { lineHeight, ...type } = useTypeStyle(variant);
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      placeholderTextColor={palette.secondary}
      cursorColor={palette.primary}
      keyboardAppearance={palette.isDark ? 'dark' : 'light'}
      // iOS pushes a single line off centre when it is given a line height.
      style={[styles.input, type, rest.multiline && { lineHeight }, { color: palette.text }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: TARGET, minHeight: TARGET, outlineWidth: 0, outlineStyle: 'solid' },
});
