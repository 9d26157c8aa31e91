import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { PILL_HEIGHT, RADIUS, SHADOW, SPACE } from '../constants/layout';
import { usePalette } from '../hooks/useTheme';
import { TabButton, type TabName } from './TabButton';

export function TabPill({ state, navigation, insets }: BottomTabBarProps) {
  const { page, card, border } = usePalette();
  const clear = `${page}00`;
  const open = useCallback((name: TabName) => navigation.navigate(name), [navigation]);

  return (
    // What scrolls under the pill fades out, so that no half line of text shows below it.
    <LinearGradient
      colors={[clear, page, page]}
      style={[styles.fade, { paddingBottom: insets.bottom + SPACE.sm }]}
    >
      <View role="tablist" style={[styles.pill, { backgroundColor: card, borderColor: border }]}>
        {state.routes.map(({ name }, index) => (
          <TabButton
            key={name}
            name={name as TabName}
            active={index === state.index}
            onOpen={open}
          />
        ))}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: SPACE.sm },
  pill: {
    height: PILL_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    boxShadow: SHADOW.raised,
  },
});
