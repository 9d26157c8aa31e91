export const buildAnytimeRoutes = {};
export const buildOpenRoutes = {};
export const buildGuestRoutes = {};
