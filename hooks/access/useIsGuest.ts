import { useStore } from 'zustand';
import { useStores } from '../useStores';

/** Whether a guest code has been entered on this phone. */
export function useIsGuest(): boolean {
  return useStore(useStores().access, (access) => access.code !== null);
}
