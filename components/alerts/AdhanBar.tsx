import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { GUTTER, SHADOW, SPACE } from '../../constants/layout';
import { useLanguage } from '../../hooks/useLanguage';
import { useStores } from '../../hooks/useStores';
import { useLargeText, usePalette } from '../../hooks/useTheme';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';

/** It takes its own room under whichever screen is open, so it covers none of that screen's controls. */
export function AdhanBar() {
  const { t } = useTranslation();
  const { adhan } = useStores();
  const { playing } = useStore(adhan);
  const language = useLanguage();
  const largeText = useLargeText();
  const { card, border } = usePalette();
  const insets = useSafeAreaInsets();
  if (!playing) return null;

  const label = t(largeText ? 'alerts.adhan.stop' : 'alerts.sound.stop');
  const stop = <Button icon="stop" label={label} onPress={adhan.stop} />;
  const paddingBottom = insets.bottom + SPACE.md;

  return (
    <View
      aria-live="polite"
      style={[styles.bar, { backgroundColor: card, borderColor: border, paddingBottom }]}
    >
      {largeText ? (
        stop
      ) : (
        <Row title={t('alerts.adhan.playing')} subtitle={playing.name[language]} trailing={stop} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    boxShadow: SHADOW.raised,
  },
});
