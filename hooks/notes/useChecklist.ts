import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NoteDraft } from '../../stores/notes/noteDraft';
import { changeItem, itemAfter, readItems, removeItem } from '../../utils/notes/checklist';
import { useConfirm } from '../useOverlays';
import { useServices } from '../useServices';
import { useNoteTyping } from './useNoteTyping';

export type ChecklistActions = ReturnType<typeof useChecklist>['actions'];

/** The actions stay the same from key to key, so that typing renders only its own row. */
export function useChecklist(draft: NoteDraft) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const confirm = useConfirm();
  const setBody = useNoteTyping(draft, 'body');
  const [focus, setFocus] = useState(draft.isNew && !draft.note().body ? { index: 0 } : null);

  const actions = useMemo(() => {
    const body = () => draft.note().body;
    return {
      type(index: number, text: string) {
        setBody(changeItem(body(), index, { text }));
        const added = readItems(text).length - 1;
        if (added > 0) setFocus({ index: index + added });
      },
      tick(index: number, done: boolean) {
        haptics.tap();
        setBody(changeItem(body(), index, { done }));
      },
      addAfter(index: number) {
        const next = itemAfter(body(), index);
        if (next.body !== body()) setBody(next.body);
        setFocus({ index: next.index });
      },
      async remove(index: number, text: string) {
        const question = {
          title: t('notes.removeItemTitle'),
          message: text,
          confirmLabel: t('notes.removeItemConfirm'),
          destructive: true,
        };
        if (text.trim() === '' || (await confirm(question))) setBody(removeItem(body(), index));
      },
    };
  }, [confirm, draft, haptics, setBody, t]);

  return { actions, focus };
}
