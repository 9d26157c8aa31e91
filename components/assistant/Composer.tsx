import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { QUESTION_LIMIT } from '../../api/contract';
import { RADIUS, SHADOW, SPACE } from '../../constants/layout';
import { useAsk } from '../../hooks/online/useAsk';
import { useLanguage } from '../../hooks/useLanguage';
import { useStores } from '../../hooks/useStores';
import { isAskable } from '../../utils/assistant/chatMessage';
import { formatNumber } from '../../utils/text/formatNumber';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { Text } from '../ui/Text';

export function Composer() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { chat } = useStores();
  const draft = useStore(chat, (state) => state.draft);
  const answering = useStore(chat, (state) => state.arriving !== null);
  const ask = useAsk();

  const { length } = draft.trim();
  const tooLong = length > QUESTION_LIMIT;
  const count = `${formatNumber(length, language)} / ${formatNumber(QUESTION_LIMIT, language)}`;

  return (
    <Card style={styles.composer}>
      <View style={styles.words}>
        <Input
          multiline
          label={t('assistant.question')}
          placeholder={t('assistant.placeholder')}
          value={draft}
          onChangeText={chat.setDraft}
          style={styles.input}
        />
        {length > 0 && (
          <Text
            role={tooLong ? 'alert' : undefined}
            variant={tooLong ? 'label' : 'secondary'}
            ink={tooLong ? 'error' : 'secondary'}
          >
            {tooLong ? t('assistant.tooLong', { length: count }) : count}
          </Text>
        )}
      </View>
      {answering ? (
        <IconButton kind="filled" icon="stop" label={t('assistant.stop')} onPress={chat.stop} />
      ) : (
        <IconButton
          kind="filled"
          icon="send"
          label={t('assistant.send')}
          disabled={!isAskable(draft)}
          onPress={() => ask(draft)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  composer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACE.sm,
    padding: SPACE.sm,
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.hero,
    boxShadow: SHADOW.raised,
  },
  words: { flex: 1 },
  input: {
    maxHeight: 120,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
    paddingHorizontal: 0,
    verticalAlign: 'top',
  },
});
