export const alertsAnytimeRoutes = {};
export const alertsOpenRoutes = {};
export const alertsGuestRoutes = {};
