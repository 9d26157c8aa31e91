import { useTranslation } from 'react-i18next';
import { useLeave } from '../../hooks/useLeave';
import { useConfirm, useToast } from '../../hooks/useOverlays';
import { useEraseData } from '../../hooks/useStores';
import { Button } from '../ui/Button';

export function EraseButton() {
  const { t } = useTranslation();
  const eraseData = useEraseData();
  const confirm = useConfirm();
  const toast = useToast();
  const leave = useLeave();

  async function erase() {
    const agreed = await confirm({
      title: t('about.erase.title'),
      message: t('about.erase.message'),
      confirmLabel: t('about.erase.confirm'),
      destructive: true,
    });
    if (!agreed) return;
    leave();
    await eraseData().catch(() => toast(t('about.erase.failed')));
  }

  return (
    <Button
      kind="danger"
      icon="trash-can"
      label={t('about.erase.label')}
      onPress={() => void erase()}
    />
  );
}
