import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useAddNote } from '../../hooks/notes/useAddNote';
import { useCopy } from '../../hooks/useCopy';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type AnswerActionsProps = { question: string; answer: string };

export function AnswerActions({ question, answer }: AnswerActionsProps) {
  const { t } = useTranslation();
  const copy = useCopy();
  const addNote = useAddNote();

  const save = () => void addNote({ title: question, body: answer });
  const actions = [
    { label: t('common.copy'), icon: 'content-copy', onPress: () => void copy(answer) },
    { label: t('notes.saveTo'), icon: 'notebook-plus-outline', onPress: save },
  ] as const;

  return (
    <View style={styles.actions}>
      {actions.map(({ label, icon, onPress }) => (
        <Touchable key={icon} label={label} onPress={onPress} style={styles.action}>
          <Icon name={icon} ink="primary" />
          <Text variant="strong" ink="primary">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.xxl,
    marginVertical: -SPACE.sm,
  },
  action: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
