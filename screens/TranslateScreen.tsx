import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { LanguageBar } from '../components/translate/LanguageBar';
import { TalkControls } from '../components/translate/TalkControls';
import { Transcript } from '../components/translate/Transcript';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { useInterpreterScreen } from '../hooks/translate/useInterpreterScreen';
import { useConfirm, useWrite } from '../hooks/useOverlays';
import { useStores } from '../hooks/useStores';
import { useLargeText } from '../hooks/useTheme';

export function TranslateScreen() {
  const { t } = useTranslation();
  const { interpreter, transcript } = useStores();
  const hasAny = useStore(transcript, ({ translations }) => !!translations?.length);
  const largeText = useLargeText();
  const confirm = useConfirm();
  const write = useWrite();
  useInterpreterScreen();

  async function clear() {
    interpreter.stop();
    const agreed = await confirm({
      title: t('translate.clear.title'),
      message: t('translate.clear.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) await write(transcript.clear());
  }

  return (
    <Screen
      title={t('features.Translate.title')}
      action={
        hasAny && (
          <IconButton
            icon="delete-outline"
            label={t('translate.clear.action')}
            onPress={() => void clear()}
          />
        )
      }
      pinned={!largeText && <LanguageBar />}
      scroll={false}
      footer={<TalkControls />}
    >
      <Transcript />
    </Screen>
  );
}
