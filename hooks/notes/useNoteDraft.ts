import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { openNoteDraft } from '../../stores/notes/noteDraft';
import { type NoteParams, startNote } from '../../utils/notes/startNote';
import { useAskBeforeLeaving } from '../useAskBeforeLeaving';
import { useServices } from '../useServices';
import { useStores } from '../useStores';
import { useFlushNotes } from './useFlushNotes';

export function useNoteDraft(params: NoteParams) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { notes } = useStores();
  const flush = useFlushNotes();
  const [draft] = useState(() => openNoteDraft(startNote(params, t, clock.now()), notes, clock));
  const note = useStore(notes, draft.note);
  const status = useStore(notes, draft.status);

  useAskBeforeLeaving(status === 'failed', t('notes.leaving', { returnObjects: true }));
  // The last write can still fail after the editor has closed.
  useEffect(() => flush, [flush]);

  return { draft, note, status };
}
