import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CrashBoundary } from '../components/app/CrashBoundary';
import { GuestGate } from './GuestGate';
import { GUEST_ROUTES } from './guestRoutes';
import { ANYTIME_ROUTES, OPEN_ROUTES } from './openRoutes';
import { PlaceGate } from './PlaceGate';

export const RootStack = createNativeStackNavigator({
  initialRouteName: 'Tabs',
  // From iOS 26 a drag anywhere would go back, also on a map or from the button held to talk.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  groups: {
    anytime: {
      screens: ANYTIME_ROUTES,
      screenLayout: ({ children }) => <CrashBoundary>{children}</CrashBoundary>,
    },
    open: {
      screens: OPEN_ROUTES,
      screenLayout: ({ children }) => (
        <CrashBoundary>
          <PlaceGate>{children}</PlaceGate>
        </CrashBoundary>
      ),
    },
    guests: {
      screens: GUEST_ROUTES,
      screenLayout: ({ children }) => (
        <CrashBoundary>
          <PlaceGate>
            <GuestGate>{children}</GuestGate>
          </PlaceGate>
        </CrashBoundary>
      ),
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
