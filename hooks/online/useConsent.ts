import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm, useWrite } from '../useOverlays';
import { useStores } from '../useStores';

/** Resolves to whether a question or a recording may be sent. It asks until the pilgrim agrees. */
export function useConsent(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { consent } = useStores();
  const confirm = useConfirm();
  const write = useWrite();

  return useCallback(async () => {
    if (consent.getState().given) return true;
    const agreed = await confirm({
      title: t('online.consent.title'),
      message: t('online.consent.message'),
      confirmLabel: t('online.consent.agree'),
    });
    if (!agreed) return false;
    // Consent counts before it is saved, or a second tap during the write would ask again.
    consent.setState({ given: true });
    void write(consent.save({ given: true }));
    return true;
  }, [confirm, consent, t, write]);
}
