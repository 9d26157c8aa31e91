export const accessAnytimeRoutes = {};
export const accessOpenRoutes = {};
export const accessGuestRoutes = {};
