import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InterpreterFaultBanner } from '../components/translate/InterpreterFaultBanner';
import { SpokenText } from '../components/translate/SpokenText';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Divider } from '../components/ui/Divider';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useInterpreterScreen } from '../hooks/translate/useInterpreterScreen';
import { useReadAloud } from '../hooks/translate/useReadAloud';
import { useOnline } from '../hooks/useOnline';
import { useLargeText } from '../hooks/useTheme';
import type { Utterance } from '../utils/translate/translation';

/** A sentence fills the screen. More than that, or the phone's large text, needs smaller type. */
const SENTENCE_LENGTH = 80;
const CROWDED_ZOOM = 0.7;

type LargeTranslationScreenProps = StaticScreenProps<Utterance & { numberToCall?: string }>;

/** One translation, large enough to hold out to the other person. */
export function LargeTranslationScreen({ route }: LargeTranslationScreenProps) {
  const { srcLang, tgtLang, srcText, tgtText, numberToCall } = route.params;
  const { t } = useTranslation();
  const online = useOnline();
  const readAloud = useReadAloud(route.params);
  const zoom = useLargeText() || tgtText.length > SENTENCE_LENGTH ? CROWDED_ZOOM : 1;
  useInterpreterScreen();

  return (
    <Screen
      title={t(`translate.languages.${tgtLang}`)}
      footer={online && <Button {...readAloud} />}
    >
      <InterpreterFaultBanner />
      <Card style={styles.card}>
        <View style={styles.translation}>
          <SpokenText language={tgtLang} variant="countdown" align="center" zoom={zoom}>
            {tgtText}
          </SpokenText>
          {!!numberToCall && (
            <Text variant="title" ink="primary" align="center" zoom={zoom}>
              {numberToCall}
            </Text>
          )}
        </View>
        <Divider />
        <SpokenText language={srcLang} variant="body" ink="secondary" align="center">
          {srcText}
        </SpokenText>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  translation: { flexGrow: 1, justifyContent: 'center' },
});
