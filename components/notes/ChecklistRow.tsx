import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { ChecklistActions } from '../../hooks/notes/useChecklist';
import { usePalette } from '../../hooks/useTheme';
import type { Band } from '../../utils/layout/offsetToShow';
import type { ChecklistItem } from '../../utils/notes/checklist';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { Touchable } from '../ui/Touchable';
import { paragraphStyle } from './paragraphStyle';

type ChecklistRowProps = ChecklistItem & {
  index: number;
  actions: ChecklistActions;
  /** Each new object moves the cursor here. */
  focusRequest: object | null;
  /** An item taller than the room above the keyboard scrolls inside itself. */
  maxHeight?: number;
  keepInView: (band: Band | null) => void;
};

export const ChecklistRow = memo(function ChecklistRow(props: ChecklistRowProps) {
  const { text, done, index, actions, focusRequest, maxHeight, keepInView } = props;
  const { t } = useTranslation();
  const { secondary } = usePalette();
  const input = useRef<TextInput>(null);
  const band = useRef<Band>(null);
  const [focused, setFocused] = useState(false);
  const number = index + 1;

  useEffect(() => {
    if (focusRequest) input.current?.focus();
  }, [focusRequest]);

  useEffect(() => {
    if (!focused) return;
    keepInView(band.current);
    return () => keepInView(null);
  }, [focused, keepInView]);

  return (
    <View
      onLayout={({ nativeEvent }) => {
        band.current = nativeEvent.layout;
        if (focused) keepInView(band.current);
      }}
      style={styles.row}
    >
      <Touchable
        role="checkbox"
        label={text || t('notes.blankItem')}
        aria-checked={done}
        onPress={() => actions.tick(index, !done)}
        style={styles.box}
      >
        <Icon
          name={done ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size="lg"
          ink={done ? 'primary' : 'secondary'}
        />
      </Touchable>
      <Input
        ref={input}
        multiline
        label={t('notes.item', { number })}
        value={text}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={(typed) => actions.type(index, typed)}
        onSubmitEditing={() => actions.addAfter(index)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, paragraphStyle(text), { maxHeight }, done && { color: secondary }]}
      />
      <IconButton
        kind="plain"
        icon="close"
        ink="secondary"
        label={t('notes.removeItem', { number })}
        onPress={() => void actions.remove(index, text)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  box: { alignItems: 'center', justifyContent: 'center' },
  input: { flex: 1, paddingHorizontal: SPACE.xs, paddingTop: SPACE.md, paddingBottom: SPACE.md },
});
