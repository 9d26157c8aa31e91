import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { NoteDraft } from '../../stores/notes/noteDraft';
import { fitEdit, NOTE_LIMITS } from '../../utils/notes/limits';
import type { NoteText } from '../../utils/notes/note';
import { formatNumber } from '../../utils/text/formatNumber';
import { useLanguage } from '../useLanguage';
import { useConfirm, useToast } from '../useOverlays';
import { useAddNote } from './useAddNote';

/** The most that one key adds: a family emoji, or a suggested word. More than that is a paste. */
const LONGEST_KEYSTROKE = 16;

/** Puts typed text into the note, within its limits. Whatever does not fit is spoken of. */
export function useNoteTyping(draft: NoteDraft, field: keyof NoteText): (typed: string) => void {
  const { t } = useTranslation();
  const language = useLanguage();
  const addNote = useAddNote();
  const confirm = useConfirm();
  const toast = useToast();

  return useCallback(
    (typed) => {
      const before = draft.note()[field];
      const { text, overflow } = fitEdit(before, typed, NOTE_LIMITS[field]);
      if (!overflow) {
        draft.change({ [field]: text });
        return;
      }

      const rule = t(`notes.limit.${field}`, { limit: formatNumber(NOTE_LIMITS[field], language) });
      if (typed.length - before.length <= LONGEST_KEYSTROKE) {
        toast(rule);
        return;
      }

      draft.change({ [field]: text });
      const length = formatNumber(overflow.length, language);
      void confirm({
        title: t('notes.overflow.title'),
        message: `${rule} ${t('notes.overflow.message', { length })}`,
        confirmLabel: t('notes.overflow.keep'),
        cancelLabel: t('notes.overflow.drop'),
      }).then(async (keep) => {
        if (keep) await addNote({ title: draft.note().title, body: overflow });
      });
    },
    [addNote, confirm, draft, field, language, t, toast],
  );
}
