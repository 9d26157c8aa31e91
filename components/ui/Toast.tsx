import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { GUTTER, RADIUS, SHADOW, SPACE, TARGET } from '../../constants/layout';
import { useStores } from '../../hooks/useStores';
import { usePalette } from '../../hooks/useTheme';
import { Text } from './Text';

const SHORTEST_MS = 3000;
const SLOW_READER_MS_PER_LETTER = 90;

/** Shows what `useToast` says. It stands under the header, where no keyboard covers it. */
export function Toast() {
  const { overlays } = useStores();
  const toast = useStore(overlays, (state) => state.toast);
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const readingMs = Math.max(SHORTEST_MS, toast.message.length * SLOW_READER_MS_PER_LETTER);
    const timer = setTimeout(overlays.hideToast, readingMs);
    return () => clearTimeout(timer);
  }, [overlays, toast]);

  if (!toast) return null;
  return (
    <View
      role="status"
      style={[styles.toast, { top: insets.top + TARGET + SPACE.xl, backgroundColor: palette.text }]}
    >
      <Text variant="strong" align="center" style={{ color: palette.page }}>
        {toast.message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.raised,
    pointerEvents: 'none',
  },
});
