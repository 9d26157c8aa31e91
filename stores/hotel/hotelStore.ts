import { createStore } from 'zustand/vanilla';
import { deleteHotel, loadHotel, saveHotel } from '../../database/hotel';
import type { Coordinates } from '../../utils/geo/coordinates';
import type { HotelDetails } from '../../utils/hotel/hotel';
import type { StoreDeps } from '../storeDeps';

/** The state changes only once it is on the disk. If a write fails, its action rejects. */
export async function openHotelStore({ services: { clock }, database }: StoreDeps) {
  const saved = await loadHotel(database);
  const store = createStore(() => ({ hotel: saved }));

  async function save(details: HotelDetails, { lat, lon }: Coordinates): Promise<void> {
    const hotel = { ...details, lat, lon, savedAt: clock.now() };
    await saveHotel(database, hotel);
    store.setState({ hotel });
  }

  async function remove(): Promise<void> {
    await deleteHotel(database);
    store.setState({ hotel: null });
  }

  return { ...store, save, remove };
}
