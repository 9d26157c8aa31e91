import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useLargeText } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function RulingsNotice() {
  const { t } = useTranslation();
  const largeText = useLargeText();
  return (
    <View style={styles.notice}>
      {!largeText && <Icon name="information-outline" ink="gold" />}
      <Text variant="secondary" ink="gold" style={styles.words}>
        {t('assistant.notice')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
});
