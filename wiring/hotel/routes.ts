export const hotelAnytimeRoutes = {};
export const hotelOpenRoutes = {};
export const hotelGuestRoutes = {};
