import { memo, useEffect } from 'react';
import {
  AccessibilityInfo,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type { Ink } from '../../constants/palettes';
import type { TypeVariant } from '../../constants/typography';
import { useInk, useTypeStyle } from '../../hooks/useTheme';

type TextProps = NativeTextProps & {
  variant?: TypeVariant;
  ink?: Ink;
  align?: 'left' | 'center' | 'right';
  /** Enlarges the variant on top of the phone's own text size. */
  zoom?: number;
  'aria-live'?: 'polite';
};

export const Text = memo(function Text({
  variant = 'body',
  ink = 'text',
  align,
  zoom,
  style,
  ...rest
}: TextProps) {
  const type = useTypeStyle(variant, zoom);
  const color = useInk(ink);
  const alert = rest.role === 'alert' ? rest.children : null;

  // On a phone the role alone says nothing until the text is touched.
  useEffect(() => {
    if (typeof alert === 'string') AccessibilityInfo.announceForAccessibility(alert);
  }, [alert]);

  return (
    <NativeText
      allowFontScaling={false}
      // React Native reads `aria-live` on a View, but not on a Text.
      accessibilityLiveRegion={rest['aria-live']}
      style={[type, { color, textAlign: align }, style]}
      {...rest}
    />
  );
});
