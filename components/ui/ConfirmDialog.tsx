import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Shows the question that `useConfirm` asks. */
export function ConfirmDialog() {
  const { t } = useTranslation();
  const question = useStore(useStores().overlays, (overlays) => overlays.question);
  if (!question) return null;

  const answers = (
    <>
      <Button
        kind={question.destructive ? 'danger' : 'filled'}
        label={question.confirmLabel}
        onPress={() => question.answer(true)}
      />
      <Button
        kind="plain"
        label={question.cancelLabel ?? t('common.cancel')}
        onPress={() => question.answer(false)}
      />
    </>
  );

  return (
    <Sheet title={question.title} onClose={() => question.answer(false)} footer={answers}>
      <Text>{question.message}</Text>
    </Sheet>
  );
}
