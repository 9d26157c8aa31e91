export const onlineAnytimeRoutes = {};
export const onlineOpenRoutes = {};
export const onlineGuestRoutes = {};
