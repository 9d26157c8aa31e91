import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { useLargeText } from '../../hooks/useTheme';
import { DialFace } from './DialFace';
import { DIAL_CANVAS } from './geometry';
import { KaabaMark } from './KaabaMark';
import { Rose } from './Rose';

/** A dial with the Kaaba at its centre and no needle, for when there is no bearing to trust. */
export function BlankDial() {
  const { t } = useTranslation();
  // It tells nothing, so it gives its room to the words that do.
  if (useLargeText()) return null;

  return (
    <DialFace small label={t('qibla.dial.blank')}>
      <Rose />
      <Svg {...DIAL_CANVAS} style={StyleSheet.absoluteFill}>
        <KaabaMark scale={3.4} />
      </Svg>
    </DialFace>
  );
}
