import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { Text } from '../ui/Text';

export function Wordmark() {
  const { t } = useTranslation();
  return (
    <View style={styles.wordmark}>
      <Text role="heading" variant="display" align="center">
        Refik
      </Text>
      <Text align="center">{t('home.tagline')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexGrow: 1, maxHeight: 220, justifyContent: 'center', paddingBottom: SPACE.sm },
});
