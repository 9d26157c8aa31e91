import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Question } from '../stores/overlayStore';
import { useConfirm } from './useOverlays';

/** While something is unsaved, every way of leaving the screen asks first. */
export function useAskBeforeLeaving(unsaved: boolean, wording?: Partial<Question>): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(unsaved, ({ data }) => {
    void confirm({
      title: t('common.unsaved.title'),
      message: t('common.unsaved.message'),
      confirmLabel: t('common.unsaved.leave'),
      destructive: true,
      ...wording,
    }).then((leave) => {
      if (leave) navigation.dispatch(data.action);
    });
  });
}
