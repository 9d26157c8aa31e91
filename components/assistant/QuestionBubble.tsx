import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useAsk } from '../../hooks/useAsk';
import { usePalette } from '../../hooks/useTheme';
import type { Failure } from '../../services/backend';
import type { ChatMessage } from '../../utils/assistant/chatMessage';
import { FailureBanner } from '../online/FailureBanner';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Hero } from '../ui/Hero';
import { Text } from '../ui/Text';

type QuestionBubbleProps = { question: ChatMessage; failure: Failure | null };

export function QuestionBubble({ question, failure }: QuestionBubbleProps) {
  const { t } = useTranslation();
  const { error } = usePalette();
  const ask = useAsk();

  if (question.status !== 'failed') {
    return (
      <Hero style={styles.bubble}>
        <Text selectable variant="strong" ink="onGradient">
          {question.text}
        </Text>
      </Hero>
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
