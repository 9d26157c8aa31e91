import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { usePalette } from '../../hooks/useTheme';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

type TextFieldProps = Omit<InputProps, 'onFocus' | 'onBlur'> & { error?: string };

/** A form's field, with its label above and its error below. It stands on a card. */
export function TextField({ label, error, style, ...rest }: TextFieldProps) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" ink="secondary">
        {label}
      </Text>
      <Input
        label={label}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.box,
          {
            backgroundColor: palette.page,
            borderColor: focused ? palette.primary : palette.secondary,
          },
          !!error && { borderColor: palette.error },
          style,
        ]}
        {...rest}
      />
      {!!error && (
        <Text role="alert" variant="label" ink="error">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  box: { minHeight: 54, padding: SPACE.md, borderWidth: 1.5, borderRadius: RADIUS.cell },
});
