import type { SpokenLanguage } from '../../api/contract';
import type { Ink } from '../../constants/palettes';
import { isInArabicScript } from '../../utils/translate/translation';
import { ArabicText } from '../ui/ArabicText';
import { Text } from '../ui/Text';

/** Each Latin variant, with the zoom at which Arabic script looks as large. */
const ARABIC_ZOOM = { body: 0.8, time: 1.2, countdown: 1.8 };

type SpokenTextProps = {
  language: SpokenLanguage;
  variant: keyof typeof ARABIC_ZOOM;
  ink?: Ink;
  align?: 'left' | 'center';
  zoom?: number;
  children: string;
};

/** Text in the script and direction of its language. */
export function SpokenText({ language, variant, zoom = 1, ...rest }: SpokenTextProps) {
  return isInArabicScript(language) ? (
    <ArabicText accessibilityLanguage={language} zoom={ARABIC_ZOOM[variant] * zoom} {...rest} />
  ) : (
    <Text accessibilityLanguage={language} variant={variant} zoom={zoom} {...rest} />
  );
}
