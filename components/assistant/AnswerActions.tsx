import { useTranslation } from 'react-i18next';
import { useAddNote } from '../../hooks/useAddNote';
import { useToast } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { Chips } from '../ui/Chips';

type AnswerActionsProps = { question: string; answer: string };

export function AnswerActions({ question, answer }: AnswerActionsProps) {
  const { t } = useTranslation();
  const { links } = useServices();
  const addNote = useAddNote();
  const toast = useToast();

  const copy = () => void links.copy(answer).then(() => toast(t('common.copied')));
  const save = () => void addNote({ title: question, body: answer });

  return (
    <Chips
      chips={[
        { label: t('common.copy'), icon: 'content-copy', onPress: copy },
        { label: t('notes.saveTo'), icon: 'notebook-plus-outline', onPress: save },
      ]}
    />
  );
}
