import type { MapService } from '../../services/map';

export type HotelServices = { map: MapService };
