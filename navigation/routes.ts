import { CitySearchScreen } from '../screens/CitySearchScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import * as access from '../wiring/access/routes';
import * as alerts from '../wiring/alerts/routes';
import * as build from '../wiring/build/routes';
import * as guide from '../wiring/guide/routes';
import * as hotel from '../wiring/hotel/routes';
import * as online from '../wiring/online/routes';
import * as qibla from '../wiring/qibla/routes';
import * as quran from '../wiring/quran/routes';
import { Tabs } from './Tabs';

/** Open to everyone, even before there is a place. */
export const ANYTIME_ROUTES = {
  CitySearch: { screen: CitySearchScreen, linking: 'city' },
  Settings: { screen: SettingsScreen, linking: 'settings' },
  ...access.accessAnytimeRoutes,
  ...online.onlineAnytimeRoutes,
  ...build.buildAnytimeRoutes,
  ...alerts.alertsAnytimeRoutes,
  ...guide.guideAnytimeRoutes,
  ...hotel.hotelAnytimeRoutes,
  ...qibla.qiblaAnytimeRoutes,
  ...quran.quranAnytimeRoutes,
};

/** Open to everyone. */
export const OPEN_ROUTES = {
  Tabs: { screen: Tabs },
  ...access.accessOpenRoutes,
  ...online.onlineOpenRoutes,
  ...build.buildOpenRoutes,
  ...alerts.alertsOpenRoutes,
  ...guide.guideOpenRoutes,
  ...hotel.hotelOpenRoutes,
  ...qibla.qiblaOpenRoutes,
  ...quran.quranOpenRoutes,
};

/** Open with the guest code. */
export const GUEST_ROUTES = {
  ...access.accessGuestRoutes,
  ...online.onlineGuestRoutes,
  ...build.buildGuestRoutes,
  ...alerts.alertsGuestRoutes,
  ...guide.guideGuestRoutes,
  ...hotel.hotelGuestRoutes,
  ...qibla.qiblaGuestRoutes,
  ...quran.quranGuestRoutes,
};
