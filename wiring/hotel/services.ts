export type HotelServices = object;
