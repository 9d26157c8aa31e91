import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useServices } from '../hooks/useServices';
import { usePalette } from '../hooks/useTheme';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function Navigator() {
  const { links } = useServices();
  const { isDark, page } = usePalette();

  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: page } }),
    [isDark, page],
  );
  const linking = useMemo(
    () => ({
      enabled: true,
      prefixes: ['refik://'],
      // A screen that a link opens has the tabs beneath it, so there is always a way back.
      config: { initialRouteName: 'Tabs' },
      getInitialURL: links.launchUrl,
      subscribe: links.onIncoming,
    }),
    [links],
  );

  return <Navigation theme={theme} linking={linking} />;
}
