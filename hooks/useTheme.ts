import { use } from 'react';
import type { TextStyle } from 'react-native';
import { type Ink, type Light, ON_GRADIENT, type Palette, PALETTES } from '../constants/palettes';
import { LARGE_TEXT_SCALE, TYPE, type TypeVariant } from '../constants/typography';
import { LightContext, TextScaleContext } from '../contexts/themeContext';

export function useLight(): Light {
  return use(LightContext);
}

export function usePalette(): Palette {
  return PALETTES[useLight()];
}

export function useInk(ink: Ink): string {
  const palette = usePalette();
  return ink === 'onGradient' || ink === 'goldOnGradient' ? ON_GRADIENT[ink] : palette[ink];
}

export function useTextScale(): number {
  return use(TextScaleContext);
}

/** True when the phone's text is so large that what stands side by side should be stacked. */
export function useLargeText(): boolean {
  return useTextScale() >= LARGE_TEXT_SCALE;
}

/** The variant at the phone's text size. Whatever takes this style turns `allowFontScaling` off. */
export function useTypeStyle(variant: TypeVariant, zoom = 1): TextStyle {
  const { font, size, leading, maxScale } = TYPE[variant];
  const fontSize = Math.round(size * zoom * Math.min(useTextScale(), maxScale));
  return {
    fontFamily: font,
    fontSize,
    lineHeight: Math.ceil(fontSize * leading),
    fontVariant: ['tabular-nums'],
  };
}
