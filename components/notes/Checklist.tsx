import { memo, startTransition, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useChecklist } from '../../hooks/notes/useChecklist';
import { useKeepInView } from '../../hooks/notes/useKeepInView';
import type { NoteDraft } from '../../stores/notes/noteDraft';
import { readItems } from '../../utils/notes/checklist';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ChecklistRow } from './ChecklistRow';

const ROWS_IN_VIEW = 12;

type ChecklistProps = { draft: NoteDraft; body: string };

export const Checklist = memo(function Checklist({ draft, body }: ChecklistProps) {
  const { t } = useTranslation();
  const { actions, focus } = useChecklist(draft);
  const { scrollRef, scrollProps, viewHeight, keepInView } = useKeepInView();
  const items = readItems(body);
  const drawnRows = useDrawnRows(items.length);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
      {...scrollProps}
    >
      {items.slice(0, drawnRows).map((item, index) => (
        <ChecklistRow
          key={index}
          index={index}
          actions={actions}
          focusRequest={focus?.index === index ? focus : null}
          maxHeight={viewHeight}
          keepInView={keepInView}
          {...item}
        />
      ))}
      <Touchable
        label={t('notes.addItem')}
        onPress={() => actions.addAfter(items.length - 1)}
        style={styles.add}
      >
        <Icon name="plus" ink="primary" />
        <Text variant="strong" ink="primary">
          {t('notes.addItem')}
        </Text>
      </Touchable>
    </ScrollView>
  );
});

/** A long list opens with the rows that can be seen, and the rest follow a screenful at a time. */
function useDrawnRows(count: number): number {
  const [drawn, setDrawn] = useState(ROWS_IN_VIEW);
  useEffect(() => {
    if (drawn <= count) startTransition(() => setDrawn(drawn + ROWS_IN_VIEW));
  }, [count, drawn]);
  return drawn;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { padding: SPACE.xs },
  add: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg, paddingLeft: SPACE.md },
});
