import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Utterance } from '../../utils/translate/translation';
import { useStores } from '../useStores';

/** What a button needs to read a translation aloud, and to stop it again. */
export function useReadAloud(utterance: Utterance) {
  const { t } = useTranslation();
  const { interpreter } = useStores();
  const speaking = useStore(interpreter, ({ spokenId }) => spokenId === utterance.id);

  return {
    icon: speaking ? 'stop' : 'volume-high',
    label: t(speaking ? 'translate.stopVoice' : 'translate.readAloud'),
    onPress: speaking ? interpreter.stop : () => interpreter.readAloud(utterance),
  } as const;
}
