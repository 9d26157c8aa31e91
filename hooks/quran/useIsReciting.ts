import { useStore } from 'zustand';
import { isSounding } from '../../stores/quran/recitationStore';
import { useStores } from '../useStores';

/** A recitation goes on after its reader is closed, so the tabs that lead to it offer a pause. */
export function useIsReciting(): boolean {
  return useStore(useStores().recitation, isSounding);
}
