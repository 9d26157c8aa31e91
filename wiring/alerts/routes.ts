import { AlertStatusScreen } from '../../screens/AlertStatusScreen';
import { PrayerSettingsScreen } from '../../screens/PrayerSettingsScreen';

export const alertsAnytimeRoutes = {};
export const alertsOpenRoutes = {
  PrayerSettings: { screen: PrayerSettingsScreen, linking: 'prayer-settings' },
  AlertStatus: { screen: AlertStatusScreen, linking: 'alert-status' },
};
export const alertsGuestRoutes = {};
export { AdhanBar as AlertsOverlay } from '../../components/alerts/AdhanBar';
