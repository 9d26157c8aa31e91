import type { HotelServices } from './services';

export function hotelPhone(): HotelServices {
  return {};
}
