import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SPACE } from '../../constants/layout';
import { useOnline } from '../../hooks/useOnline';
import { useStores } from '../../hooks/useStores';
import { useLargeText } from '../../hooks/useTheme';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { InterpreterFaultBanner } from './InterpreterFaultBanner';
import { LanguageBar } from './LanguageBar';
import { ModeSwitch } from './ModeSwitch';

/** At large text sizes it also holds the languages, which have no room to stay on the screen. */
export function TranscriptHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const { interpreter, transcript } = useStores();
  const conversing = useStore(interpreter, ({ task }) => task === 'conversation');
  const { unsaved, unreadable } = useStore(transcript);
  const largeText = useLargeText();

  return (
    <View style={styles.header}>
      {online ? (
        <InterpreterFaultBanner />
      ) : (
        <Banner icon="wifi-off" message={t('translate.offline')} />
      )}
      {unsaved && (
        <Banner tone="fault" icon="content-save-alert" message={t('common.saveFailed')} />
      )}
      {unreadable && (
        <Banner
          tone="fault"
          icon="alert-circle"
          message={t('translate.unreadable')}
          actions={[{ label: t('common.retry'), onPress: () => void transcript.load() }]}
        />
      )}
      {largeText && <LanguageBar />}
      {!conversing && (
        <Card style={styles.card}>
          <ModeSwitch />
          {online && (
            <Row
              icon="message-text"
              title={t('translate.phrases.title')}
              subtitle={t('translate.phrases.summary')}
              onPress={() => navigation.navigate('Phrases')}
            />
          )}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingBottom: SPACE.md },
  card: { padding: SPACE.md },
});
