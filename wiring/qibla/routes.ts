import { QiblaScreen } from '../../screens/QiblaScreen';

export const qiblaAnytimeRoutes = {};
export const qiblaOpenRoutes = {};
export const qiblaGuestRoutes = {};
export const qiblaTab = { Qibla: { screen: QiblaScreen, linking: 'qibla' } };
