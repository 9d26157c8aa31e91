import { type RefObject, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useNoteTyping } from '../../hooks/notes/useNoteTyping';
import type { NoteDraft } from '../../stores/notes/noteDraft';
import { Input } from '../ui/Input';

type BodyInputProps = { draft: NoteDraft; body: string; ref: RefObject<TextInput | null> };

/**
 * Fills the room above the keyboard and scrolls inside itself, so the system keeps the cursor in
 * view. It sets no direction, which leaves each paragraph to run the way its first letter does.
 */
export function BodyInput({ draft, body, ref }: BodyInputProps) {
  const { t } = useTranslation();
  const type = useNoteTyping(draft, 'body');
  const selection = useRef<{ start: number; end: number }>(null);

  useEffect(() => {
    // On iOS, React Native scrolls to the cursor when it is set, but not when the input shrinks.
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      if (selection.current && ref.current?.isFocused()) {
        ref.current.setSelection(selection.current.start, selection.current.end);
      }
    });
    return () => listener.remove();
  }, [ref]);

  return (
    <Input
      ref={ref}
      multiline
      label={t('notes.body')}
      placeholder={t('notes.bodyHint')}
      value={body}
      autoFocus={draft.isNew && body === ''}
      onChangeText={type}
      onSelectionChange={({ nativeEvent }) => {
        selection.current = nativeEvent.selection;
      }}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, padding: SPACE.lg, paddingTop: SPACE.md, verticalAlign: 'top' },
});
