import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS, SPACE } from '../../constants/layout';
import { SCRIM } from '../../constants/palettes';
import { usePalette } from '../../hooks/useTheme';
import { IconButton } from './IconButton';
import { Text } from './Text';

type SheetProps = {
  title: string;
  onClose: () => void;
  /** Stays in view under content that has to scroll. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A panel over the screen, at the thumb's end of it. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const { card } = usePalette();
  const insets = useSafeAreaInsets();

  // The view below makes room only for a keyboard that opens after it has mounted.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outside, { minHeight: insets.top + SPACE.xxl }]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: card, paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="time" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: SCRIM },
  outside: { flexGrow: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.hero, borderTopRightRadius: RADIUS.hero },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  title: { flex: 1 },
  content: { gap: SPACE.md, padding: GUTTER, paddingTop: SPACE.xs },
  footer: { gap: SPACE.xs, paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
});
