import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useShareNotes } from '../../hooks/notes/useShareNotes';
import { useLeave } from '../../hooks/useLeave';
import { useConfirm, useWrite } from '../../hooks/useOverlays';
import { useStores } from '../../hooks/useStores';
import { withoutBlankItems } from '../../utils/notes/checklist';
import { isEmptyNote, type Note, type NoteChange } from '../../utils/notes/note';
import { noteHeading } from '../../utils/notes/noteSummary';
import { Card } from '../ui/Card';
import { ToolButton } from './ToolButton';

type NoteToolbarProps = { note: Note; onChange: (change: NoteChange) => void };

export const NoteToolbar = memo(function NoteToolbar({ note, onChange }: NoteToolbarProps) {
  const { t } = useTranslation();
  const { notes } = useStores();
  const confirm = useConfirm();
  const write = useWrite();
  const leave = useLeave();
  const share = useShareNotes();
  const empty = isEmptyNote(note);

  function toggleChecklist() {
    if (note.isChecklist) onChange({ isChecklist: false });
    else onChange({ isChecklist: true, body: withoutBlankItems(note.body) });
  }

  async function remove() {
    const agreed = await confirm({
      title: t('notes.deleteTitle'),
      message: t('notes.deleteMessage', { heading: noteHeading(note) }),
      confirmLabel: t('notes.deleteConfirm'),
      destructive: true,
    });
    if (agreed && (await write(notes.remove(note.id)))) leave();
  }

  return (
    <Card style={styles.bar}>
      <ToolButton
        icon="format-list-checks"
        label={t('notes.checklist')}
        on={note.isChecklist}
        onPress={toggleChecklist}
      />
      <ToolButton
        icon="pin"
        label={t('notes.pin')}
        on={note.isPinned}
        onPress={() => onChange({ isPinned: !note.isPinned })}
      />
      <ToolButton
        icon="share-variant"
        label={t('common.share')}
        disabled={empty}
        onPress={() => share([note])}
      />
      <ToolButton
        icon="trash-can"
        ink="error"
        label={t('common.delete')}
        disabled={empty}
        onPress={() => void remove()}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACE.xs, padding: SPACE.xs, borderRadius: RADIUS.pill },
});
