import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, type RefObject, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, PILL_CLEARANCE, SPACE } from '../../constants/layout';
import { useFieldAboveKeyboard } from '../../hooks/useFieldAboveKeyboard';
import { usePalette } from '../../hooks/useTheme';
import { Sky } from '../scenery/Sky';
import { SkyScene } from '../scenery/SkyScene';
import { ScreenHeader } from './ScreenHeader';

type ScreenProps = {
  title?: string;
  /** One `IconButton`, at the header's right. */
  action?: ReactNode;
  /** False for a screen that nothing comes before. Tabs never have a way back. */
  back?: boolean;
  /** What stands in the sky above the skyline. Screens without it have the sky alone. */
  scene?: ReactNode;
  /** Drawn behind everything, in place of the sky. */
  backdrop?: ReactNode;
  /** Stays under the header while the rest scrolls. */
  pinned?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** False when the child fills the screen and scrolls by itself, as a `List` does. */
  scroll?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
};

/** The frame of every screen. It owns the sky, safe areas, keyboard and clearance for the pill. */
export function Screen(props: ScreenProps) {
  const {
    title,
    action,
    back = true,
    scene,
    backdrop,
    pinned,
    footer,
    scroll = true,
    children,
  } = props;
  const { page } = usePalette();
  const insets = useSafeAreaInsets();
  const scrollRef = useFieldAboveKeyboard(props.scrollRef);
  const inTabs = use(TabBarLayoutContext) !== undefined;

  const foot = { paddingBottom: insets.bottom + (inTabs ? PILL_CLEARANCE : 0) + SPACE.md };
  const hasBack = back && !inTabs;
  const header = (hasBack || title !== undefined) && (
    <ScreenHeader title={title} back={hasBack} action={action} />
  );

  return (
    <View style={[styles.fill, { backgroundColor: page, paddingTop: insets.top + SPACE.md }]}>
      {backdrop ?? <Sky />}
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, so a fixed foot needs no room for that above it.
        keyboardVerticalOffset={scroll && !footer ? 0 : -insets.bottom}
        style={styles.fill}
      >
        {!scene && header}
        {!!pinned && <View style={styles.pinned}>{pinned}</View>}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.grow}
          >
            {!!scene && <SkyScene header={header}>{scene}</SkyScene>}
            <View style={[styles.content, !scene && styles.grow, !footer && foot]}>{children}</View>
          </ScrollView>
        ) : (
          <View style={[styles.fill, !footer && { paddingBottom: foot.paddingBottom - SPACE.md }]}>
            {children}
          </View>
        )}
        {!!footer && <View style={[styles.footer, foot]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  pinned: {
    gap: SPACE.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
  },
  content: {
    gap: SPACE.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.md,
  },
  footer: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingTop: SPACE.sm },
});
