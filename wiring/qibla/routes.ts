export const qiblaAnytimeRoutes = {};
export const qiblaOpenRoutes = {};
export const qiblaGuestRoutes = {};
export const qiblaTab = {};
