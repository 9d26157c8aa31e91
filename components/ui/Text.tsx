import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Ink } from '../../constants/palettes';
import type { TypeVariant } from '../../constants/typography';
import { useInk, useTypeStyle } from '../../hooks/useTheme';

type TextProps = NativeTextProps & {
  variant?: TypeVariant;
  ink?: Ink;
  align?: 'left' | 'center' | 'right';
  /** Enlarges the variant on top of the phone's own text size. */
  zoom?: number;
};

export function Text({ variant = 'body', ink = 'text', align, zoom, style, ...rest }: TextProps) {
  const type = useTypeStyle(variant, zoom);
  const color = useInk(ink);
  return (
    <NativeText
      allowFontScaling={false}
      style={[type, { color, textAlign: align }, style]}
      {...rest}
    />
  );
}
