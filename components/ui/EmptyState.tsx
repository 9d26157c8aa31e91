import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useLargeText, usePalette } from '../../hooks/useTheme';
import { Skyline } from '../scenery/Skyline';
import { Card } from './Card';
import { Text } from './Text';

type EmptyStateProps = {
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
};

export function EmptyState({ title, message, children }: EmptyStateProps) {
  const { skyTop, skyHorizon, scene } = usePalette();
  // At large text sizes the picture would push what to do next off a small screen.
  const hasPicture = !useLargeText();
  return (
    <Card style={styles.card}>
      {hasPicture && (
        <LinearGradient
          colors={[skyTop, skyHorizon]}
          style={[styles.picture, { borderColor: scene.shade }]}
        >
          <Skyline />
        </LinearGradient>
      )}
      <View style={styles.content}>
        <Text role="heading" variant="time" align="center">
          {title}
        </Text>
        <Text ink="secondary" align="center">
          {message}
        </Text>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  picture: { borderBottomWidth: 6 },
  content: { padding: SPACE.lg, gap: SPACE.md },
});
