import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { usePalette } from '../../hooks/useTheme';
import type { Supplication } from '../../utils/guide/steps';
import { ArabicText } from '../ui/ArabicText';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

type SupplicationCardProps = { supplication: Supplication };

export function SupplicationCard({ supplication }: SupplicationCardProps) {
  const { cell } = usePalette();
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label" ink="gold">
        {supplication.occasion}
      </Text>
      <View style={[styles.arabic, { backgroundColor: cell }]}>
        <ArabicText>{supplication.arabic}</ArabicText>
      </View>
      <Text variant="strong" ink="primary">
        {supplication.transliteration}
      </Text>
      <Text>{supplication.meaning}</Text>
      <Text variant="secondary" ink="secondary">
        {supplication.source}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  arabic: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.sm, borderRadius: RADIUS.cell },
});
