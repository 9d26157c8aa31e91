import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useNoteTyping } from '../../hooks/notes/useNoteTyping';
import type { NoteDraft } from '../../stores/notes/noteDraft';
import { Input } from '../ui/Input';
import { paragraphStyle } from './paragraphStyle';

type TitleInputProps = { draft: NoteDraft; title: string; onSubmit: () => void };

export const TitleInput = memo(function TitleInput({ draft, title, onSubmit }: TitleInputProps) {
  const { t } = useTranslation();
  const type = useNoteTyping(draft, 'title');
  return (
    <Input
      multiline
      variant="time"
      label={t('notes.title')}
      placeholder={t('notes.title')}
      value={title}
      enterKeyHint="next"
      submitBehavior="blurAndSubmit"
      onChangeText={(typed) => type(typed.replace(/[\r\n]+/g, ' '))}
      onSubmitEditing={onSubmit}
      style={[styles.input, paragraphStyle(title)]}
    />
  );
});

const styles = StyleSheet.create({
  // However long the title is, most of the room is left to the body.
  input: {
    maxHeight: '30%',
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.md,
  },
});
