import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../useStores';

/** The entered code's label, such as "Umre 2027", or words that stand in for one. */
export function useCodeLabel(): string {
  const { t } = useTranslation();
  const { code, label } = useStore(useStores().access);
  return label ?? t(code ? 'access.entered' : 'access.notEntered');
}
