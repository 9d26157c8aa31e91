import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';

const ICONS = {
  Home: 'home',
  Times: 'clock-time-four',
  Library: 'bookshelf',
  Qibla: 'compass',
  More: 'dots-grid',
} as const;

export type TabName = keyof typeof ICONS;

type TabButtonProps = { name: TabName; active: boolean; onOpen: (name: TabName) => void };

export const TabButton = memo(function TabButton({ name, active, onOpen }: TabButtonProps) {
  const { t } = useTranslation();
  const spring = useAnimatedStyle(() => ({ transform: [{ scale: withSpring(active ? 1.2 : 1) }] }));
  const label = t(`home.tabs.${name}`);
  const ink = active ? 'primary' : 'secondary';

  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={active}
      onPress={() => onOpen(name)}
      style={styles.tab}
    >
      <Animated.View style={spring}>
        <Icon name={ICONS[name]} ink={ink} />
      </Animated.View>
      <Text variant="tab" ink={ink}>
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
