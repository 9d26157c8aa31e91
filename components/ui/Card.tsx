import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SHADOW, SPACE } from '../../constants/layout';
import { usePalette } from '../../hooks/useTheme';
import { Text } from './Text';

type CardProps = ViewProps & { title?: string };

export function Card({ title, style, children, ...rest }: CardProps) {
  const { card, border } = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: card, borderColor: border }, style]} {...rest}>
      {title !== undefined && (
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACE.lg,
    gap: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: SHADOW.card,
  },
});
