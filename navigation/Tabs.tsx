import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CrashBoundary } from '../components/app/CrashBoundary';
import { HomeScreen } from '../screens/HomeScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { MoreScreen } from '../screens/MoreScreen';
import { QiblaScreen } from '../screens/QiblaScreen';
import { TimesScreen } from '../screens/TimesScreen';
import { TabPill } from './TabPill';

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <CrashBoundary>{children}</CrashBoundary>,
  tabBar: (props) => <TabPill {...props} />,
  screens: {
    Home: { screen: HomeScreen, linking: '' },
    Times: { screen: TimesScreen, linking: 'times' },
    Library: { screen: LibraryScreen, linking: 'library' },
    Qibla: { screen: QiblaScreen, linking: 'qibla' },
    More: { screen: MoreScreen, linking: 'more' },
  },
});
