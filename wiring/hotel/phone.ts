import { phoneMap } from '../../services/phone/map';
import type { HotelServices } from './services';

export function hotelPhone(): HotelServices {
  return { map: phoneMap };
}
