import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { PILL_HEIGHT, RADIUS, SHADOW, SPACE } from '../constants/layout';
import { usePalette } from '../hooks/useTheme';
import { TabButton, type TabName } from './TabButton';

export function TabPill({ state, navigation, insets }: BottomTabBarProps) {
  const { card, border } = usePalette();
  return (
    <View
      role="tablist"
      style={[
        styles.pill,
        { bottom: insets.bottom + SPACE.sm, backgroundColor: card, borderColor: border },
      ]}
    >
      {state.routes.map(({ name }, index) => (
        <TabButton
          key={name}
          name={name as TabName}
          active={index === state.index}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    height: PILL_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    boxShadow: SHADOW.raised,
  },
});
