import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { Banner } from '../ui/Banner';

export function UnsavedBanner() {
  const { t } = useTranslation();
  const saveFailed = useStore(useStores().guide, (guide) => guide.saveFailed);
  if (!saveFailed) return null;
  return <Banner tone="fault" icon="content-save-alert" message={t('guide.unsaved')} />;
}
