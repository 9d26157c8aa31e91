import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { usePalette } from '../../hooks/useTheme';
import { passagesOf } from '../../utils/assistant/answerText';
import type { ChatMessage } from '../../utils/assistant/chatMessage';
import { ArabicText } from '../ui/ArabicText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';
import { AnswerActions } from './AnswerActions';
import { RulingsNotice } from './RulingsNotice';

type AnswerBubbleProps = { answer: ChatMessage; question: string; latest: boolean };

export function AnswerBubble({ answer: { text, status }, question, latest }: AnswerBubbleProps) {
  const { t } = useTranslation();
  const { primary } = usePalette();

  return (
    <Card style={styles.bubble}>
      {text !== '' &&
        passagesOf(text).map((passage, index) => {
          const Passage = passage.arabic ? ArabicText : Text;
          return <Passage key={index}>{passage.text}</Passage>;
        })}
      {status === 'failed' && (
        <Text variant="label" ink="error">
          {t('assistant.stopped')}
        </Text>
      )}
      {status === 'pending' ? (
        <View aria-live="polite" style={styles.waiting}>
          <ActivityIndicator aria-hidden color={primary} />
          <Text variant="label" ink="secondary" style={styles.words}>
            {t('assistant.answering')}
          </Text>
        </View>
      ) : (
        <>
          {latest && <RulingsNotice />}
          <Divider />
          <AnswerActions question={question} answer={text} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: { borderRadius: RADIUS.tile, borderTopLeftRadius: SPACE.xs },
  waiting: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
});
