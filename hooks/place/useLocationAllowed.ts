import { useStore } from 'zustand';
import { useStores } from '../useStores';

export function useLocationAllowed(): boolean {
  return useStore(useStores().place, ({ permission }) => permission === 'granted');
}
