import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

type PlaceSectionProps = { icon: IconName; title: string; children: ReactNode };

export function PlaceSection({ icon, title, children }: PlaceSectionProps) {
  return (
    <Card>
      <View style={styles.heading}>
        <Icon name={icon} ink="gold" />
        <Text role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
});
