import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { Ink } from '../../constants/palettes';
import { useLargeText } from '../../hooks/useTheme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

type FactProps = { label: string; value: string; icon?: IconName; ink?: Ink };

export function Fact({ label, value, icon, ink }: FactProps) {
  const stacked = useLargeText();
  return (
    <View accessible aria-label={`${label}: ${value}`} style={!stacked && styles.line}>
      <Text ink="secondary">{label}</Text>
      <View style={styles.value}>
        {icon && <Icon name={icon} ink={ink} />}
        <Text variant="strong" ink={ink} style={styles.words}>
          {value}
        </Text>
      </View>
    </View>
  );
}

type OnOffFactProps = { label: string; on: boolean };

export function OnOffFact({ label, on }: OnOffFactProps) {
  const { t } = useTranslation();
  return on ? (
    <Fact label={label} value={t('alerts.on')} icon="check-circle" ink="primary" />
  ) : (
    <Fact label={label} value={t('alerts.off')} icon="close-circle" ink="error" />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  words: { flexShrink: 1 },
});
