export const guideAnytimeRoutes = {};
export const guideOpenRoutes = {};
export const guideGuestRoutes = {};
