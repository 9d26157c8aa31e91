import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';
import { GUTTER, SPACE } from '../../constants/layout';
import { useNoteDraft } from '../../hooks/notes/useNoteDraft';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useLeave } from '../../hooks/useLeave';
import type { NoteParams } from '../../utils/notes/startNote';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { BodyInput } from './BodyInput';
import { Checklist } from './Checklist';
import { LengthCount } from './LengthCount';
import { NoteToolbar } from './NoteToolbar';
import { SaveIndicator } from './SaveIndicator';
import { TitleInput } from './TitleInput';

export function NoteEditor(params: NoteParams) {
  const { t } = useTranslation();
  const { draft, note, status } = useNoteDraft(params);
  const typing = useKeyboardShown();
  const leave = useLeave();
  const bodyInput = useRef<TextInput>(null);

  const action = typing ? (
    <IconButton
      icon="keyboard-close"
      label={t('notes.hideKeyboard')}
      onPress={() => Keyboard.dismiss()}
    />
  ) : (
    <IconButton kind="filled" icon="check" label={t('notes.done')} onPress={leave} />
  );

  return (
    <Screen
      title={t('notes.note')}
      action={action}
      scroll={false}
      footer={!typing && <NoteToolbar note={note} onChange={draft.change} />}
    >
      <Card style={styles.page}>
        <TitleInput draft={draft} title={note.title} onSubmit={() => bodyInput.current?.focus()} />
        <Divider />
        {note.isChecklist ? (
          <Checklist draft={draft} body={note.body} />
        ) : (
          <BodyInput ref={bodyInput} draft={draft} body={note.body} />
        )}
        <Divider />
        <View style={styles.foot}>
          <SaveIndicator status={status} />
          <LengthCount field="title" text={note.title} />
          <LengthCount field="body" text={note.body} />
        </View>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: 0, padding: 0, marginHorizontal: GUTTER, marginVertical: SPACE.xs },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
});
