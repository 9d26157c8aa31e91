import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Composer } from '../components/assistant/Composer';
import { Conversation } from '../components/assistant/Conversation';
import { Suggestions } from '../components/assistant/Suggestions';
import { Banner } from '../components/ui/Banner';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { useConfirm, useWrite } from '../hooks/useOverlays';
import { useStores } from '../hooks/useStores';

export function AssistantScreen() {
  const { t } = useTranslation();
  const { chat } = useStores();
  const history = useStore(chat, (state) => state.history);
  const begun = useStore(chat, (state) => state.messages.length > 0);
  const saveFailed = useStore(chat, (state) => state.saveFailed);
  const confirm = useConfirm();
  const write = useWrite();

  useEffect(() => void chat.load(), [chat]);

  async function clear() {
    const question = t('assistant.clear', { returnObjects: true });
    if (await confirm({ ...question, destructive: true })) await write(chat.clear());
  }

  const storageFault = (saveFailed || history === 'unreadable') && (
    <Banner
      tone="fault"
      icon="content-save-alert"
      message={t(saveFailed ? 'common.saveFailed' : 'assistant.unreadable')}
      actions={[
        { label: t('common.retry'), onPress: saveFailed ? chat.saveAgain : () => void chat.load() },
      ]}
    />
  );

  return (
    <Screen
      title={t('features.Assistant.title')}
      action={
        begun && (
          <IconButton
            icon="delete-outline"
            label={t('assistant.clearAll')}
            onPress={() => void clear()}
          />
        )
      }
      pinned={storageFault}
      footer={history === 'read' && <Composer />}
      scroll={!begun}
    >
      {history === 'read' && (begun ? <Conversation /> : <Suggestions />)}
    </Screen>
  );
}
