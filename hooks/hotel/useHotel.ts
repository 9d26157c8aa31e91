import { useStore } from 'zustand';
import type { Hotel } from '../../utils/hotel/hotel';
import { useStores } from '../useStores';

export function useHotel(): Hotel | null {
  return useStore(useStores().hotel, (state) => state.hotel);
}
