import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useAsk } from '../../hooks/online/useAsk';
import { usePalette } from '../../hooks/useTheme';
import type { Failure } from '../../services/backend';
import type { ChatMessage } from '../../utils/assistant/chatMessage';
import { FailureBanner } from '../online/FailureBanner';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Text } from '../ui/Text';

type QuestionBubbleProps = { question: ChatMessage; failure: Failure | null };

export function QuestionBubble({ question, failure }: QuestionBubbleProps) {
  const { t } = useTranslation();
  const { primary, error } = usePalette();
  const ask = useAsk();

  if (question.status !== 'failed') {
    return (
      <View style={[styles.bubble, { backgroundColor: primary }]}>
        <Text selectable variant="strong" ink="onPrimary">
          {question.text}
        </Text>
      </View>
    );
  }

  const retry = () => ask(question.text, question.id);
  const explained = failure !== null && failure !== 'cancelled';
  return (
    <View style={styles.failed}>
      <Card style={[styles.bubble, { borderColor: error }]}>
        <Text selectable variant="strong">
          {question.text}
        </Text>
        <Text variant="label" ink="error">
          {t('assistant.failed')}
        </Text>
        {!explained && (
          <Chips chips={[{ label: t('common.retry'), icon: 'refresh', onPress: retry }]} />
        )}
      </Card>
      <FailureBanner failure={failure} onRetry={retry} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.tile,
    borderBottomRightRadius: SPACE.xs,
  },
  failed: { gap: SPACE.md },
});
