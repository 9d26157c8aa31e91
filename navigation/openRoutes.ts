import { AboutScreen } from '../screens/AboutScreen';
import { AlertStatusScreen } from '../screens/AlertStatusScreen';
import { CitySearchScreen } from '../screens/CitySearchScreen';
import { ContactScreen } from '../screens/ContactScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { GuestCodeScreen } from '../screens/GuestCodeScreen';
import { InvitationScreen } from '../screens/InvitationScreen';
import { PrayerSettingsScreen } from '../screens/PrayerSettingsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { Tabs } from './Tabs';

/** Open to everyone, even before there is a place. */
export const ANYTIME_ROUTES = {
  CitySearch: { screen: CitySearchScreen, linking: 'city' },
  Settings: { screen: SettingsScreen, linking: 'settings' },
  About: { screen: AboutScreen, linking: 'about' },
  Credits: { screen: CreditsScreen, linking: 'credits' },
  Contact: { screen: ContactScreen, linking: 'contact' },
  GuestCode: { screen: GuestCodeScreen, linking: 'guest' },
  Invitation: { screen: InvitationScreen, linking: 'guest/:code' },
};

/** Open to everyone who has a place. */
export const OPEN_ROUTES = {
  Tabs: { screen: Tabs },
  PrayerSettings: { screen: PrayerSettingsScreen, linking: 'prayer-settings' },
  AlertStatus: { screen: AlertStatusScreen, linking: 'alert-status' },
};
