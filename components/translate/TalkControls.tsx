import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SPACE } from '../../constants/layout';
import { useTalk } from '../../hooks/translate/useTalk';
import { useOnline } from '../../hooks/useOnline';
import { useStores } from '../../hooks/useStores';
import { Button } from '../ui/Button';
import { HoldButton } from './HoldButton';
import { TalkStatus } from './TalkStatus';

export function TalkControls() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { interpreter, translateSettings } = useStores();
  const online = useOnline();
  const mode = useStore(translateSettings, (settings) => settings.mode);
  const phase = useStore(interpreter, (state) => state.phase);
  const { conversing, hold, release, converse } = useTalk();

  if (!online && !phase) {
    return (
      <Button
        icon="message-text"
        label={t('translate.phrases.title')}
        onPress={() => navigation.navigate('Phrases')}
      />
    );
  }

  return (
    <>
      {phase && <TalkStatus phase={phase} />}
      {mode === 'hold' && <HoldButton onHold={() => void hold()} onRelease={release} />}
      {mode === 'conversation' && !conversing && (
        <Button icon="microphone" label={t('translate.start')} onPress={() => void converse()} />
      )}
      {conversing && (
        <View style={styles.buttons}>
          <Button
            kind="danger"
            label={t('translate.end')}
            onPress={interpreter.stop}
            style={styles.button}
          />
          <Button
            label={t('translate.endTurn')}
            disabled={phase !== 'listening'}
            onPress={interpreter.endTurn}
            style={styles.button}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1 },
});
