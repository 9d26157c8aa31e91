export const accessAnytimeRoutes = {};
export const accessOpenRoutes = {};
export const accessGuestRoutes = {};
export { Fragment as GuestGate } from 'react';
