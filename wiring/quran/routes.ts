export const quranAnytimeRoutes = {};
export const quranOpenRoutes = {};
export const quranGuestRoutes = {};
