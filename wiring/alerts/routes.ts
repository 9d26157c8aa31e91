export const alertsAnytimeRoutes = {};
export const alertsOpenRoutes = {};
export const alertsGuestRoutes = {};
export { Fragment as AlertsOverlay } from 'react';
