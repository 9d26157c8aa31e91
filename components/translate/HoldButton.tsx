import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PILL_HEIGHT, RADIUS, SPACE } from '../../constants/layout';
import { usePalette } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A thumb wanders while the phone is lifted to the mouth. */
const THUMB_DRIFT = 160;

type HoldButtonProps = { onHold: () => void; onRelease: () => void };

export function HoldButton({ onHold, onRelease }: HoldButtonProps) {
  const { t } = useTranslation();
  const { primary } = usePalette();
  return (
    <Touchable
      label={t('translate.hold')}
      accessibilityHint={t('translate.modes.hold.help')}
      pressRetentionOffset={THUMB_DRIFT}
      onPressIn={onHold}
      onPressOut={onRelease}
      onPress={onRelease}
      style={[styles.button, { backgroundColor: primary }]}
    >
      <Icon name="microphone" size="lg" ink="onPrimary" />
      <Text
        selectable={false}
        variant="cardTitle"
        ink="onPrimary"
        align="center"
        style={styles.label}
      >
        {t('translate.hold')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: PILL_HEIGHT,
    paddingHorizontal: SPACE.xxl,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  label: { flexShrink: 1 },
});
