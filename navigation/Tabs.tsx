import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CrashBoundary } from '../components/app/CrashBoundary';
import { HomeScreen } from '../screens/HomeScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { MoreScreen } from '../screens/MoreScreen';
import { TimesScreen } from '../screens/TimesScreen';
import { qiblaTab } from '../wiring/qibla/routes';
import { TabPill } from './TabPill';

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <CrashBoundary>{children}</CrashBoundary>,
  tabBar: (props) => <TabPill {...props} />,
  screens: {
    Home: { screen: HomeScreen, linking: '' },
    Times: { screen: TimesScreen, linking: 'times' },
    Library: { screen: LibraryScreen, linking: 'library' },
    ...qiblaTab,
    More: { screen: MoreScreen, linking: 'more' },
  },
});
