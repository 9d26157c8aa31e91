import type { TextStyle } from 'react-native';
import { isRightToLeft } from '../../utils/text/direction';

const RIGHT_TO_LEFT: TextStyle = { textAlign: 'right', writingDirection: 'rtl' };

export function paragraphStyle(paragraph: string): TextStyle | undefined {
  return isRightToLeft(paragraph) ? RIGHT_TO_LEFT : undefined;
}
